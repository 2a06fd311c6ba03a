import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { Media } from '../../api/media';
import { showToast } from '../../ui/toast';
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
      showToast({ tone: 'error', title: 'Couldn’t add the image', detail: getErrorMessage(error) });
      return undefined;
    } finally {
      setIsUploading(false);
    }
  }

  return { pickAndUploadImage, isUploading };
}
