import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { FilePath, FileService } from './MediaServices';

const PARTIAL_FILE_NAME = '.partial';

const getFile = ([root, ...names]: FilePath) => new File(Paths[root], ...names);
const getDirectory = ([root, ...names]: FilePath) => new Directory(Paths[root], ...names);

function prepareDestination(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const phoneFiles: FileService = {
  copyFile: async (sourceUri, path) => {
    const file = prepareDestination(path);
    await new File(sourceUri).copy(file);
    return file.size;
  },

  findUri: async (path) => {
    const file = getFile(path);
    return file.exists ? file.uri : undefined;
  },

  listDirectories: async (path) => {
    const parent = getDirectory(path);
    return (parent.exists ? parent.list() : []).map((entry) => {
      const { size, modificationTime } = entry.info();
      return { name: entry.name, sizeBytes: size ?? 0, modifiedAt: modificationTime ?? 0 };
    });
  },

  removeDirectory: async (path) => {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },

  uploadFile: async (path, { url, headers, signal, onProgress }) => {
    const result = await getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(getProgress(bytesSent, totalBytes)),
    });
    return new Response(result.body, { status: result.status, headers: result.headers });
  },

  downloadFile: async (path, { url, headers, signal, onProgress }) => {
    const file = prepareDestination(path);
    // Android writes to the destination while it downloads, and leaves it there on failure.
    const partialFile = new File(file.parentDirectory, PARTIAL_FILE_NAME);
    await File.downloadFileAsync(url, partialFile, {
      idempotent: true,
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(getProgress(bytesWritten, totalBytes)),
    });
    await partialFile.move(file);
    return file.uri;
  },

  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),

  clearImageCache: async () => {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};

/** totalBytes is -1 when the response has no Content-Length. */
function getProgress(byteCount: number, totalBytes: number): number {
  return totalBytes > 0 ? byteCount / totalBytes : 0;
}
