import { useState } from 'react';

import type { Media } from '../../api/media';
import { showErrorToast } from '../common/showErrorToast';
import { useRuntime } from '../session/useRuntime';

/** For an image outside the outbound queue, such as a contact's photo. It needs a connection. */
export function useImageUpload(type: 'image' | 'sticker' = 'image') {
  const { mediaLibrary, services } = useRuntime();
  const [isUploading, setIsUploading] = useState(false);

  /** Resolves to undefined if the user cancels, or after telling them why it failed. */
  async function pickAndUploadImage(): Promise<Media | undefined> {
    try {
      const [file] = await services.picker.pickFromGallery({ maxCount: 1, hasVideos: false });
      if (!file) return undefined;
      setIsUploading(true);
      return await mediaLibrary.uploadMedia(await mediaLibrary.importFile({ ...file, type }));
    } catch (error) {
      showErrorToast('Couldn’t add the image', error);
      return undefined;
    } finally {
      setIsUploading(false);
    }
  }

  return { pickAndUploadImage, isUploading };
}
