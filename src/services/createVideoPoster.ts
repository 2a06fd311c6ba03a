import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

const POSTER_SIZE = { maxWidth: 640, maxHeight: 640 };

/** Unlike a paused VideoView, a player without a view leaves the iOS audio session as it is. */
export async function createVideoPoster(videoUri: string): Promise<string> {
  // iOS applies the initial source asynchronously, so a null one could cancel a later replaceAsync.
  const player = createVideoPlayer(videoUri);
  try {
    await waitUntilReady(player);
    const [frame] = await player.generateThumbnailsAsync([0], POSTER_SIZE);
    if (!frame) throw new Error(`generateThumbnailsAsync returned no frame for ${videoUri}`);
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    return (await image.saveAsync()).uri;
  } finally {
    player.release();
  }
}

/** On iOS, generateThumbnailsAsync returns no frame until the player has loaded its source. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`loading the video failed: ${error?.message}`));
    });
  });
}
