import { randomUUID } from 'expo-crypto';

import type { DownloadCache } from './downloadCache';
import { getMediaPath } from './filePaths';
import type { Transfers } from './transfers';
import { requireSuccess } from '../../api/client';
import { MAX_FILE_SIZE_BYTES, type Media } from '../../api/media';
import type {
  FilePath,
  FileService,
  PickedFile,
  PickerService,
} from '../../services/MediaServices';

type Options = {
  files: FileService;
  picker: PickerService;
  transfers: Transfers;
  cache: DownloadCache;
  userId: string;
};

export type UploadMedia = (media: Media) => Promise<Media>;

/** Files that wait to be sent. They are copied out of the pickers' caches, which the system may empty. */
export function createAttachments({ files, picker, transfers, cache, userId }: Options) {
  const directory: FilePath = ['document', 'attachments', userId];
  const uploadsByLocalId = new Map<string, Media>();
  const posterUrisById = new Map<string, Promise<string>>();
  const getPath = (media: Media) => getMediaPath(directory, media);

  /** A file over the size limit is described but not copied, since it cannot be sent. */
  async function importFile(file: PickedFile): Promise<Media> {
    const media = buildLocalMedia(file);
    if ((file.sizeBytes ?? 0) > MAX_FILE_SIZE_BYTES) return media;
    return { ...media, size_bytes: await files.copyFile(file.uri, getPath(media)) };
  }

  async function loadUri(media: Media): Promise<string> {
    const uri = await files.findUri(getPath(media));
    if (!uri) throw new Error(`attachment ${media.id} has no file`);
    return uri;
  }

  /** The image itself, or the poster of a video. */
  function loadImageUri(media: Media): Promise<string> {
    if (media.type !== 'video') return loadUri(media);
    const posterUri = posterUrisById.get(media.id) ?? loadUri(media).then(picker.createVideoPoster);
    posterUrisById.set(media.id, posterUri);
    return posterUri;
  }

  /** Resolves to the server's record. A retried send does not upload again. */
  const uploadMedia: UploadMedia = async (media) => {
    const earlierUpload = media.isLocal ? uploadsByLocalId.get(media.id) : media;
    if (earlierUpload) return earlierUpload;

    const uri = await loadUri(media);
    const query = new URLSearchParams({ type: media.type, file_name: media.file_name ?? '' });
    const response = await transfers.runTransfer(media.id, `/media?${query}`, (transfer) =>
      files.uploadFile(getPath(media), transfer),
    );
    const upload = (await (await requireSuccess(response)).json()) as Media;
    uploadsByLocalId.set(media.id, upload);
    // Without the copy, opening the file downloads it.
    if (upload.mime_type === media.mime_type) cache.addCopy(upload, uri).catch(() => undefined);
    return upload;
  };

  async function removeUnused(usedIds: ReadonlySet<string>): Promise<void> {
    for (const { name: mediaId } of await files.listDirectories(directory)) {
      const isUploading = transfers.progressStore.getState()[mediaId] !== undefined;
      if (usedIds.has(mediaId) || isUploading) continue;
      uploadsByLocalId.delete(mediaId);
      posterUrisById.delete(mediaId);
      await files.removeDirectory([...directory, mediaId]);
    }
  }

  const removeAll = () => files.removeDirectory(directory);

  return { getPath, importFile, loadUri, loadImageUri, uploadMedia, removeUnused, removeAll };
}

function buildLocalMedia(file: PickedFile): Media {
  return {
    isLocal: true,
    id: randomUUID(),
    type: file.type,
    status: 'ready',
    url: '',
    thumbnail_url: null,
    mime_type: file.mimeType,
    file_name: file.fileName,
    size_bytes: file.sizeBytes ?? null,
    width: file.width ?? null,
    height: file.height ?? null,
    duration_ms: file.durationMs ?? null,
    waveform: file.waveform ?? null,
  };
}
