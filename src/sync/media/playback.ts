import { createStore } from 'zustand';

import type { Media } from '../../api/media';
import type { AudioPlayer, MediaServices, PlayerStatus } from '../../services/MediaServices';

const PLAYBACK_RATES = [1, 1.5, 2];
const STOPPED = { mediaId: undefined, isPlaying: false, positionMs: 0 };

type PlaybackState = PlayerStatus & { mediaId?: string; rate: number; isSuspended: boolean };

/** Plays one file at a time. The player outlives its bubble, which the list recycles on scroll. */
export function createPlayback(
  services: MediaServices,
  loadUri: (media: Media) => Promise<string>,
  signal: AbortSignal,
) {
  const store = createStore<PlaybackState>(() => ({ ...STOPPED, rate: 1, isSuspended: false }));
  let player: AudioPlayer | undefined;

  const isCurrent = (media: Media) => store.getState().mediaId === media.id;

  function stopPlayback(): void {
    player?.release();
    player = undefined;
    store.setState(STOPPED);
  }

  function selectMedia(media: Media): void {
    if (!isCurrent(media)) stopPlayback();
    store.setState({ mediaId: media.id });
  }

  async function playMedia(media: Media, onError: (error?: unknown) => void): Promise<void> {
    function handleError(error?: unknown): void {
      if (isCurrent(media)) stopPlayback();
      onError(error);
    }

    selectMedia(media);
    store.setState({ isPlaying: true });
    try {
      const uri = player ? undefined : await loadUri(media);
      if (!isCurrent(media) || !store.getState().isPlaying) return;
      if (uri) player ??= openPlayer(uri, handleError);
      player?.play();
    } catch (error) {
      handleError(error);
    }
  }

  function openPlayer(uri: string, onError: () => void): AudioPlayer {
    const { positionMs, rate } = store.getState();
    const listener = { onStatus: store.setState, onFinish: stopPlayback, onError };
    const newPlayer = services.createAudioPlayer(uri, listener);
    newPlayer.setRate(rate);
    if (positionMs > 0) newPlayer.seekTo(positionMs);
    return newPlayer;
  }

  function pausePlayback(): void {
    player?.pause();
    store.setState({ isPlaying: false });
  }

  function seekMedia(media: Media, positionMs: number): void {
    selectMedia(media);
    store.setState({ positionMs });
    player?.seekTo(positionMs);
  }

  function cycleRate(): void {
    const rate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(store.getState().rate) + 1] ?? 1;
    store.setState({ rate });
    player?.setRate(rate);
  }

  /** Playback changes the audio session, which would end a recording in progress. */
  function setSuspended(isSuspended: boolean): void {
    stopPlayback();
    store.setState({ isSuspended });
  }

  signal.addEventListener('abort', stopPlayback);

  return { store, playMedia, pausePlayback, stopPlayback, seekMedia, cycleRate, setSuspended };
}
