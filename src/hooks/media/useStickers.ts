import { useQuery } from '@tanstack/react-query';

import { useImageUpload } from './useImageUpload';
import { createSticker, deleteSticker, getStickersQuery, type Sticker } from '../../api/media';
import { showToast } from '../../ui/toast';
import { showErrorToast } from '../common/showErrorToast';
import { useIsSupervisor } from '../session/useCurrentUser';
import { useApiClient, useUserId } from '../session/useRuntime';
import { useServerMutation } from '../sync/useServerMutation';

const MAX_STICKER_COUNT = 100;

export function useStickers() {
  const userId = useUserId();
  const isSupervisor = useIsSupervisor();
  const { data: stickers = [] } = useQuery(getStickersQuery(useApiClient()));
  const { pickAndUploadImage, isUploading } = useImageUpload('sticker');
  const creation = useServerMutation(createSticker);
  const deletion = useServerMutation(deleteSticker);

  async function addSticker(): Promise<void> {
    if (stickers.length >= MAX_STICKER_COUNT) {
      showToast({ tone: 'warning', title: `A team can have up to ${MAX_STICKER_COUNT} stickers` });
      return;
    }
    const media = await pickAndUploadImage();
    if (media) creation.mutate(media.id, { onError: showStickerError });
  }

  return {
    stickers,
    isAdding: isUploading || creation.isPending,
    addSticker,
    canRemove: (sticker: Sticker) => isSupervisor || sticker.creator_id === userId,
    removeSticker: (sticker: Sticker) => deletion.mutate(sticker.id, { onError: showStickerError }),
  };
}

function showStickerError(error: unknown): void {
  showErrorToast('Couldn’t change the stickers', error);
}
