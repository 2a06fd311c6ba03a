import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Media } from '../../api/media';
import { showErrorToast } from '../common/showErrorToast';
import { useRuntime } from '../session/useRuntime';

export function useAudioPlayback(media: Media) {
  const { playback } = useRuntime().mediaLibrary;
  const navigation = useNavigation();
  const state = useStore(
    playback.store,
    useShallow(({ mediaId, isPlaying, positionMs, rate, isSuspended }) => ({
      isPlaying: mediaId === media.id && isPlaying,
      positionMs: mediaId === media.id ? positionMs : 0,
      rate,
      isSuspended,
    })),
  );

  function startPlayback(): void {
    const unsubscribe = navigation.addListener('blur', () => {
      unsubscribe();
      playback.stopPlayback();
    });
    void playback.playMedia(media, (error) => {
      showErrorToast('Couldn’t play the audio', error);
    });
  }

  return {
    ...state,
    togglePlayback: state.isPlaying ? playback.pausePlayback : startPlayback,
    seekTo: (positionMs: number) => playback.seekMedia(media, positionMs),
    cycleRate: playback.cycleRate,
  };
}
