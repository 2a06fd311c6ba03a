import { getMediaPath } from './filePaths';
import type { Transfers } from './transfers';
import type { Media } from '../../api/media';
import type { FilePath, FileService } from '../../services/MediaServices';

export const MAX_CACHE_SIZE_BYTES = 200 * 1024 * 1024;

export type DownloadCache = ReturnType<typeof createDownloadCache>;

/** The server's files, kept by id so that they open offline. */
export function createDownloadCache(files: FileService, transfers: Transfers, userId: string) {
  const directory: FilePath = ['cache', 'media', userId];
  const downloads = new Map<string, Promise<string>>();
  const getPath = (media: Media) => getMediaPath(directory, media);

  async function loadUri(media: Media): Promise<string> {
    const uri = await files.findUri(getPath(media));
    if (uri) return uri;
    const download =
      downloads.get(media.id) ?? downloadMedia(media).finally(() => downloads.delete(media.id));
    downloads.set(media.id, download);
    return download;
  }

  async function downloadMedia(media: Media): Promise<string> {
    await evictOldest(media);
    return transfers.runTransfer(media.id, media.url, (transfer) =>
      files.downloadFile(getPath(media), transfer),
    );
  }

  async function addCopy(media: Media, sourceUri: string): Promise<void> {
    await evictOldest(media);
    await files.copyFile(sourceUri, getPath(media));
  }

  async function evictOldest(incomingMedia: Media): Promise<void> {
    const entries = await files.listDirectories(directory);
    let totalBytes = incomingMedia.size_bytes ?? 0;
    for (const entry of entries.sort((first, second) => second.modifiedAt - first.modifiedAt)) {
      totalBytes += entry.sizeBytes;
      if (totalBytes > MAX_CACHE_SIZE_BYTES)
        await files.removeDirectory([...directory, entry.name]);
    }
  }

  async function measureCache(): Promise<number> {
    const entries = await files.listDirectories(directory);
    return entries.reduce((totalBytes, entry) => totalBytes + entry.sizeBytes, 0);
  }

  async function clearCache(): Promise<void> {
    await Promise.all([files.removeDirectory(directory), files.clearImageCache()]);
  }

  return { getPath, loadUri, addCopy, measureCache, clearCache };
}
