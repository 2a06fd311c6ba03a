import { type CameraMode, type CameraView, useMicrophonePermissions } from 'expo-camera';
import { type RefObject, useEffect, useState } from 'react';

import { MAX_FILE_SIZE_BYTES } from '../../api/media';
import type { PickedFile } from '../../services/MediaServices';
import { showToast } from '../../ui/toast';

// The recorder checks the size at intervals, and writes the index after it has stopped.
const MAX_VIDEO_SIZE_BYTES = Math.floor(MAX_FILE_SIZE_BYTES * 0.93);
const TIMER_INTERVAL_MS = 250;

export type CameraCapture = ReturnType<typeof useCameraCapture>;

export function useCameraCapture(
  cameraRef: RefObject<CameraView | null>,
  onCapture: (file: PickedFile) => Promise<void>,
) {
  const [microphone, requestMicrophone] = useMicrophonePermissions();
  const [mode, setMode] = useState<CameraMode>('picture');
  const [phase, setPhase] = useState<'starting' | 'ready' | 'recording' | 'saving'>('starting');
  const [durationMs, setDurationMs] = useState(0);

  useEffect(() => {
    if (phase !== 'recording') return;
    const startedAt = Date.now();
    const interval = setInterval(() => setDurationMs(Date.now() - startedAt), TIMER_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [phase]);

  async function changeMode(newMode: CameraMode): Promise<void> {
    if (newMode === 'video') await requestMicrophone();
    setMode(newMode);
  }

  async function pressShutter(): Promise<void> {
    const camera = cameraRef.current;
    if (!camera) return;
    if (phase === 'recording') return camera.stopRecording();
    setDurationMs(0);
    setPhase(mode === 'video' ? 'recording' : 'saving');
    try {
      const file = await (mode === 'video' ? recordVideo(camera) : takePhoto(camera));
      setPhase('saving');
      await onCapture(file);
    } catch {
      const title = mode === 'video' ? 'Couldn’t record the video' : 'Couldn’t take the photo';
      showToast({ tone: 'error', title, detail: 'Please try again.' });
    }
    setPhase('ready');
  }

  return {
    mode,
    phase,
    durationMs,
    isMuted: !microphone?.granted,
    changeMode,
    pressShutter,
    handleCameraReady: () => setPhase((current) => (current === 'starting' ? 'ready' : current)),
  };
}

async function takePhoto(camera: CameraView): Promise<PickedFile> {
  const { uri } = await camera.takePictureAsync();
  return { type: 'image', uri, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
}

async function recordVideo(camera: CameraView): Promise<PickedFile> {
  const startedAt = Date.now();
  // iOS applies videoBitrate only when a codec is named.
  const video = await camera.recordAsync({ maxFileSize: MAX_VIDEO_SIZE_BYTES, codec: 'avc1' });
  if (!video?.uri) throw new Error('recordAsync resolved without a uri');
  const durationMs = Date.now() - startedAt;
  return {
    type: 'video',
    uri: video.uri,
    fileName: 'video.mp4',
    mimeType: 'video/mp4',
    durationMs,
  };
}
