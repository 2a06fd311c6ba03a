import { createVideoPoster } from './createVideoPoster';

const mockPlayers = new Set<object>();

// As on iOS, the player loads its initial source asynchronously and has no frames until then.
jest.mock('expo-video', () => ({
  createVideoPlayer: (uri) => {
    let frames: string[] = [];
    const player = {
      addListener: async (_eventName, listener) => {
        await Promise.resolve();
        frames = [`${uri}.jpg`];
        listener({ status: uri === 'clip.mp4' ? 'readyToPlay' : 'error' });
      },
      generateThumbnailsAsync: async () => frames,
      release: () => mockPlayers.delete(player),
    };
    mockPlayers.add(player);
    return player;
  },
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {
    manipulate: (uri) => ({ renderAsync: async () => ({ saveAsync: async () => ({ uri }) }) }),
  },
}));

test('saves the first frame once the video has loaded', async () => {
  expect(await createVideoPoster('clip.mp4')).toBe('clip.mp4.jpg');
});

test('releases the player of a video that fails to load', async () => {
  await expect(createVideoPoster('truncated.mp4')).rejects.toThrow('loading the video failed');

  expect(mockPlayers.size).toBe(0);
});
