import type { PickerService } from '../../src/services/MediaServices';
import { phonePicker } from '../../src/services/phonePicker';

export const browserPicker: PickerService = {
  ...phonePicker,
  // In a browser, expo-image-picker reports a video's duration in seconds.
  pickFromGallery: async (options) =>
    (await phonePicker.pickFromGallery(options)).map((file) => ({
      ...file,
      durationMs: file.durationMs && file.durationMs * 1000,
    })),

  createVideoPoster: async (videoUri) => {
    const video = Object.assign(document.createElement('video'), { src: videoUri, muted: true });
    await video.play();
    video.pause();
    const size = { width: video.videoWidth, height: video.videoHeight };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg');
  },
};
