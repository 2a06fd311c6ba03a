import { useStore } from 'zustand';

import { isOnline } from '../../stores/syncStatus';
import { useRuntime } from '../session/useRuntime';

/** False without a network, and also while the server cannot be reached. */
export function useIsOnline(): boolean {
  return useStore(useRuntime().syncStatus, isOnline);
}
