import type { QueryClient } from '@tanstack/react-query';

import type { CachePersister } from './cachePersister';
import type { EventDispatcher } from './eventDispatcher';
import type { ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import { fetchChanges } from '../api/sync';
import { getRetryDelayMs } from '../lib/backoff';
import { createSerialExecutor } from '../lib/serialExecutor';
import { createTimer } from '../lib/timer';
import type { EntryStorage } from '../stores/entryStorage';
import { createSyncStatusStore } from '../stores/syncStatus';

const ENTRY_KEY = 'checkpoint';

/** `position` is that of the latest socket event. The server refuses it after a restore to an earlier state. */
export type Checkpoint = { cursor: string; position?: string; syncedAt: string };

type Options = {
  client: ApiClient;
  queryClient: QueryClient;
  dispatcher: EventDispatcher;
  persister: CachePersister;
  storage: EntryStorage<Checkpoint>;
  signal: AbortSignal;
  onSuccess: () => void;
  onCacheReload: () => void;
};

/** The only code that advances the sync cursor. Its outcome also tells whether the server is reachable. */
export async function loadCatchUp(options: Options) {
  const { client, queryClient, dispatcher, persister, storage, signal } = options;
  const checkpoint = (await storage.readEntry(ENTRY_KEY))?.value;
  const syncStatus = createSyncStatusStore(checkpoint?.syncedAt);
  const runSerially = createSerialExecutor();
  const retryTimer = createTimer(() => void catchUp(), signal);
  let cursor = checkpoint?.cursor;
  let position = checkpoint?.position;
  let failureCount = 0;
  let waitingRun: Promise<boolean> | undefined;

  /** Requests that began before the new cursor was read are restarted. */
  async function reloadCache(): Promise<void> {
    queryClient.removeQueries({ type: 'inactive' });
    await queryClient.cancelQueries();
    void queryClient.invalidateQueries();
    options.onCacheReload();
  }

  async function storeCheckpoint(): Promise<void> {
    if (signal.aborted || cursor === undefined) return;
    // If this fails, the next launch repeats changes from the older cursor, which is safe.
    await storage
      .writeEntry(ENTRY_KEY, { cursor, position, syncedAt: new Date().toISOString() })
      .catch(() => undefined);
  }

  async function applyNextPage(): Promise<boolean> {
    const response = fetchChanges(client, cursor, position);
    const page = await dispatcher.applyResponse(response, ({ items }) => items);
    if (cursor === undefined) await reloadCache();
    await persister.flushChanges();
    if (signal.aborted) return false;
    cursor = page.next_cursor;
    await storeCheckpoint();
    return page.has_more;
  }

  async function applyAllPages(): Promise<void> {
    try {
      let hasMore = true;
      while (hasMore) hasMore = await applyNextPage();
    } catch (error) {
      if (!hasErrorCode(error, 'cursor_expired')) throw error;
      cursor = undefined;
      position = undefined;
      await applyNextPage();
    }
  }

  async function runCatchUp(): Promise<boolean> {
    waitingRun = undefined;
    retryTimer.cancel();
    if (signal.aborted || !syncStatus.getState().hasNetwork) return false;
    try {
      await applyAllPages();
    } catch {
      failureCount += 1;
      syncStatus.setState({ isServerReachable: false });
      retryTimer.start(getRetryDelayMs(failureCount));
      return false;
    }
    failureCount = 0;
    syncStatus.setState({ isServerReachable: true, lastSyncedAt: new Date().toISOString() });
    options.onSuccess();
    return true;
  }

  /** Resolves to true once every change committed before this call is in the cache. */
  function catchUp(): Promise<boolean> {
    waitingRun ??= runSerially(runCatchUp);
    return waitingRun;
  }

  /** Waits for a pending catch-up, which must still send the previous position. */
  function recordPosition(newPosition: string): Promise<void> {
    return runSerially(async () => {
      if (failureCount > 0 || newPosition === position) return;
      position = newPosition;
      await storeCheckpoint();
    });
  }

  return { syncStatus, catchUp, recordPosition };
}
