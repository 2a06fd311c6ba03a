import { createStore, type StoreApi } from 'zustand';

export type SyncStatus = {
  hasNetwork: boolean;
  /** Whether the last catch-up succeeded. */
  isServerReachable: boolean;
  lastSyncedAt: string | undefined;
};

export type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore(lastSyncedAt: string | undefined): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    hasNetwork: true,
    isServerReachable: true,
    lastSyncedAt,
  }));
}

export function isOnline(status: SyncStatus): boolean {
  return status.hasNetwork && status.isServerReachable;
}
