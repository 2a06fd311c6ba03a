import { randomUUID } from 'node:crypto';

import type { Media } from '../src/api/media';
import type { PickedFile } from '../src/services/MediaServices';

export function buildMedia(fields: Partial<Media> = {}): Media {
  const id = randomUUID();
  return {
    id,
    type: 'document',
    url: `/media/${id}`,
    thumbnail_url: null,
    status: 'ready',
    mime_type: 'application/pdf',
    file_name: 'results.pdf',
    size_bytes: 2048,
    width: null,
    height: null,
    duration_ms: null,
    waveform: null,
    ...fields,
  };
}

export function buildPickedFile(fields: Partial<PickedFile> = {}): PickedFile {
  return {
    type: 'document',
    uri: 'file:///picked',
    fileName: 'results.pdf',
    mimeType: 'application/pdf',
    ...fields,
  };
}
