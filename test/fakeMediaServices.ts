import type { FakeServer } from './fakeServer/createFakeServer';
import type { FilePath, MediaServices, PickedFile } from '../src/services/MediaServices';

const getUri = (path: FilePath) => `file:///${path.join('/')}`;

/** Files are sizes in a map. Transfers go to the fake server without a body. */
export function createFakeMediaServices(server: FakeServer) {
  const sizesByUri = new Map<string, number>();
  /** What the user picks next. */
  const pickedFiles: PickedFile[] = [];
  const sharedUris: string[] = [];
  const speaker = { uri: '', isPlaying: false, positionMs: 0, rate: 1 };

  const listFiles = (path: FilePath) =>
    [...sizesByUri].filter(([uri]) => uri.startsWith(`${getUri(path)}/`));

  const services: MediaServices = {
    files: {
      copyFile: async (sourceUri, path) => {
        const sizeBytes = sizesByUri.get(sourceUri) ?? 2048;
        sizesByUri.set(getUri(path), sizeBytes);
        return sizeBytes;
      },
      findUri: async (path) => (sizesByUri.has(getUri(path)) ? getUri(path) : undefined),
      listDirectories: async (path) =>
        listFiles(path).map(([uri, sizeBytes], index) => ({
          name: uri.split('/').at(-2) ?? '',
          sizeBytes,
          modifiedAt: index,
        })),
      removeDirectory: async (path) => listFiles(path).forEach(([uri]) => sizesByUri.delete(uri)),
      uploadFile: (_path, { url, headers, signal }) =>
        server.fetch(url, { method: 'POST', headers, signal }),
      downloadFile: async (path, { url, headers, signal }) => {
        const response = await server.fetch(url, { method: 'GET', headers, signal });
        if (!response.ok) throw new Error(`download failed with status ${response.status}`);
        sizesByUri.set(getUri(path), Number(response.headers.get('Content-Length')));
        return getUri(path);
      },
      shareFile: async (path) => void sharedUris.push(getUri(path)),
      clearImageCache: async () => undefined,
    },
    picker: {
      pickFromGallery: async () => pickedFiles.splice(0),
      pickDocuments: async () => pickedFiles.splice(0),
      compressImage: async (file) => file,
      createVideoPoster: async (videoUri) => `${videoUri}.jpg`,
      loadAssetUri: async () => 'file:///asset.png',
    },
    microphone: { isDenied: async () => false, requestAccess: async () => true },
    createAudioPlayer: (uri) => {
      Object.assign(speaker, { uri, positionMs: 0 });
      return {
        play: () => (speaker.isPlaying = true),
        pause: () => (speaker.isPlaying = false),
        seekTo: (positionMs) => (speaker.positionMs = positionMs),
        setRate: (rate) => (speaker.rate = rate),
        release: () => (speaker.isPlaying = false),
      };
    },
  };

  return { services, pickedFiles, sharedUris, speaker, listFiles };
}
