import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

const POSTER_SIZE = { maxWidth: 640, maxHeight: 640 };

/** Unlike a paused VideoView, a player without a view leaves the iOS audio session as it is. */
export async function createVideoPoster(videoUri: string): Promise<string> {
  const player = createVideoPlayer(null);
  try {
    await loadVideo(player, videoUri);
    const [frame] = await player.generateThumbnailsAsync([0], POSTER_SIZE);
    if (!frame) throw new Error(`generateThumbnailsAsync returned no frame for ${videoUri}`);
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    return (await image.saveAsync()).uri;
  } finally {
    player.release();
  }
}

/** On iOS, replaceAsync resolves before the player has the item that thumbnails are read from. */
function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`loading ${uri} failed: ${error?.message}`));
    });
    player.replaceAsync(uri).catch(reject);
  });
}
