import type { Media } from '../../api/media';
import type { FilePath } from '../../services/MediaServices';

// At up to 4 bytes per character, this stays below the file systems' limit of 255 bytes.
const MAX_FILE_NAME_LENGTH = 63;
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`]/g;

const extensionsByMimeType: Partial<Record<string, string>> = {
  'audio/mp4': '.m4a',
  'image/gif': '.gif',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/webp': '.webp',
  'video/mp4': '.mp4',
  'application/pdf': '.pdf',
};

/** Each file has a directory of its own, so it keeps its name when it is shared. */
export function getMediaPath(directory: FilePath, media: Media): FilePath {
  const fileName = media.file_name ?? media.type + (extensionsByMimeType[media.mime_type] ?? '');
  const characters = [...fileName.replace(RESERVED_CHARACTERS, '_')];
  return [...directory, media.id, characters.slice(-MAX_FILE_NAME_LENGTH).join('')];
}
