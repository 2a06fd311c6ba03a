import type { DirectoryInfo, FilePath, FileService } from '../../src/services/MediaServices';

const SIZE_HEADER = 'Content-Length';
const MODIFIED_AT_HEADER = 'Modified-At';

const objectUrls = new Map<string, string>();

const openCache = () => caches.open('files');
const getKey = (path: FilePath) => `${location.origin}/${path.map(encodeURIComponent).join('/')}`;

async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
  const headers = { [SIZE_HEADER]: String(blob.size), [MODIFIED_AT_HEADER]: String(Date.now()) };
  await (await openCache()).put(getKey(path), new Response(blob, { headers }));
}

async function readBlob(path: FilePath): Promise<Blob> {
  const response = await caches.match(getKey(path));
  if (!response) throw new Error(`${getKey(path)} does not exist`);
  return response.blob();
}

async function getObjectUrl(path: FilePath): Promise<string> {
  const url = objectUrls.get(getKey(path)) ?? URL.createObjectURL(await readBlob(path));
  objectUrls.set(getKey(path), url);
  return url;
}

async function listKeys(path: FilePath): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(({ url }) => url).filter((key) => key.startsWith(`${getKey(path)}/`));
}

/** Keeps files in the browser's Cache Storage. Sharing saves the file. */
export const browserFiles: FileService = {
  copyFile: async (sourceUri, path) => {
    const blob = await (await fetch(sourceUri)).blob();
    await writeBlob(path, blob);
    return blob.size;
  },

  findUri: async (path) => (await caches.match(getKey(path))) && getObjectUrl(path),

  listDirectories: async (path) => {
    const readInfo = async (key: string): Promise<DirectoryInfo> => {
      const headers = (await caches.match(key))?.headers;
      return {
        name: key.split('/').at(-2) ?? '',
        sizeBytes: Number(headers?.get(SIZE_HEADER)),
        modifiedAt: Number(headers?.get(MODIFIED_AT_HEADER)),
      };
    };
    return Promise.all((await listKeys(path)).map(readInfo));
  },

  removeDirectory: async (path) => {
    for (const key of await listKeys(path)) {
      objectUrls.delete(key);
      await (await openCache()).delete(key);
    }
  },

  uploadFile: async (path, { url, headers, signal, onProgress }) => {
    const body = new FormData();
    body.append('file', await readBlob(path));
    // fetch reports no upload progress.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    signal.addEventListener('abort', () => request.abort());
    await new Promise((resolve, reject) => {
      request.onload = resolve;
      request.onerror = request.onabort = reject;
      request.send(body);
    });
    return new Response(request.responseText, {
      status: request.status,
      headers: { 'Content-Type': request.getResponseHeader('Content-Type') ?? '' },
    });
  },

  downloadFile: async (path, { url, headers, signal }) => {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`download failed with status ${response.status}`);
    await writeBlob(path, await response.blob());
    return getObjectUrl(path);
  },

  shareFile: async (path) => {
    const link = document.createElement('a');
    link.href = await getObjectUrl(path);
    link.download = path.at(-1) ?? '';
    link.click();
  },

  clearImageCache: () => Promise.resolve(),
};
