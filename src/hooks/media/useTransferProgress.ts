import { useStore } from 'zustand';

import type { Media } from '../../api/media';
import { useRuntime } from '../session/useRuntime';

/** From 0 to 1 while the file is uploading or downloading. */
export function useTransferProgress(media: Media): number | undefined {
  return useStore(useRuntime().mediaLibrary.progressStore, (state) => state[media.id]);
}
