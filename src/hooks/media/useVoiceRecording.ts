import { useNavigation } from '@react-navigation/native';
import {
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';

import { convertDecibelsToLevel, resampleLevels } from '../../lib/waveform';
import type { PickedFile } from '../../services/MediaServices';
import { useRuntime } from '../session/useRuntime';

const METERING_INTERVAL_MS = 100;
const WAVEFORM_LENGTH = 48;
// 14 MB at the bit rate below, which is within the size limit.
const MAX_DURATION_MS = 30 * 60_000;

const recordingOptions: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** Records from the moment the component mounts. */
export function useVoiceRecording(onError: () => void) {
  const { mediaLibrary, services } = useRuntime();
  const navigation = useNavigation();
  const recorder = useAudioRecorder(recordingOptions);
  const [phase, setPhase] = useState<'idle' | 'recording' | 'paused'>('idle');
  const [durationMs, setDurationMs] = useState(0);
  const [levels, setLevels] = useState<number[]>([]);

  function resumeRecording(): void {
    recorder.record();
    setPhase('recording');
  }

  function pauseRecording(): void {
    if (phase !== 'recording') return;
    recorder.pause();
    setPhase('paused');
  }

  async function finishRecording(): Promise<PickedFile> {
    setPhase('idle');
    await recorder.stop();
    if (!recorder.uri) throw new Error('recorder has no uri after stop');
    const waveform = resampleLevels(levels, WAVEFORM_LENGTH);
    const format = { fileName: 'voice.m4a', mimeType: 'audio/mp4' };
    return { type: 'audio', uri: recorder.uri, ...format, durationMs, waveform };
  }

  const handlePrepared = useEffectEvent(resumeRecording);
  const handleInterruption = useEffectEvent(pauseRecording);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    mediaLibrary.playback.setSuspended(true);
    setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    })
      .then(() => recorder.prepareToRecordAsync())
      .then(() => isMounted && handlePrepared())
      .catch(() => isMounted && handleError());
    return () => {
      isMounted = false;
      mediaLibrary.playback.setSuspended(false);
      void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    };
  }, [recorder, mediaLibrary]);

  useEffect(() => navigation.addListener('blur', () => handleInterruption()), [navigation]);

  useEffect(
    () => services.subscribeToAppState((isForeground) => isForeground || handleInterruption()),
    [services],
  );

  useEffect(() => {
    if (phase !== 'recording') return;
    const interval = setInterval(() => {
      const { durationMillis, metering, isRecording } = recorder.getStatus();
      setDurationMs(durationMillis);
      setLevels((previousLevels) => [...previousLevels, convertDecibelsToLevel(metering)]);
      // The system pauses the recorder for a phone call.
      if (!isRecording) setPhase('paused');
      else if (durationMillis >= MAX_DURATION_MS) handleInterruption();
    }, METERING_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [recorder, phase]);

  return { phase, durationMs, levels, pauseRecording, resumeRecording, finishRecording };
}
