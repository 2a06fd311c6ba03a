import {
  createAudioPlayer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';

import type { AudioPlayer, MicrophoneService, PlayerListener } from './MediaServices';

const STATUS_INTERVAL_MS = 100;

export const phoneMicrophone: MicrophoneService = {
  isDenied: async () => {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    return !granted && !canAskAgain;
  },
  requestAccess: async () => (await requestRecordingPermissionsAsync()).granted,
};

export function createPhoneAudioPlayer(uri: string, listener: PlayerListener): AudioPlayer {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) listener.onError();
    else if (status.didJustFinish) listener.onFinish();
    else if (status.isLoaded) {
      listener.onStatus({ isPlaying: status.playing, positionMs: status.currentTime * 1000 });
    }
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionMs) => void player.seekTo(positionMs / 1000),
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    release: () => {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
