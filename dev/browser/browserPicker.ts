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
};
