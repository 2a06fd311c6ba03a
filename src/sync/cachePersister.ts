import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { createSerialExecutor } from '../lib/serialExecutor';
import { createTimer } from '../lib/timer';
import type { EntryStorage } from '../stores/entryStorage';
import type { PreferencesStore } from '../stores/preferences';

const WRITE_DELAY_MS = 250;
const MAX_STORED_PAGE_COUNT = 10;
const BYTES_PER_MB = 1024 * 1024;

export type CacheEntry = { queryKey: QueryKey; data: unknown; updatedAt: number; usedAt: number };

type Options = {
  queryClient: QueryClient;
  storage: EntryStorage<CacheEntry>;
  preferences: PreferencesStore;
  signal: AbortSignal;
};

export type CachePersister = Awaited<ReturnType<typeof loadCachePersister>>;

/** Mirrors each query to its own storage entry and evicts the least recently used ones. */
export async function loadCachePersister({ queryClient, storage, preferences, signal }: Options) {
  const queryCache = queryClient.getQueryCache();
  const usageByHash = new Map<string, { size: number; usedAt: number }>();
  const changedHashes = new Set<string>();
  const runSerially = createSerialExecutor();
  const writeTimer = createTimer(() => void flushChanges(), signal);

  for (const { key, value, size } of await storage.readEntries()) {
    queryClient.setQueryData(value.queryKey, value.data, { updatedAt: value.updatedAt });
    usageByHash.set(key, { size, usedAt: value.usedAt });
  }
  await queryClient.invalidateQueries();

  const getTotalSize = () => [...usageByHash.values()].reduce((sum, { size }) => sum + size, 0);
  const store = createStore(() => ({ sizeBytes: getTotalSize() }));

  async function writeQuery(query: Query): Promise<void> {
    const { queryKey, queryHash, state } = query;
    const usedAt = usageByHash.get(queryHash)?.usedAt ?? Date.now();
    const entry = {
      queryKey,
      data: limitPages(state.data),
      updatedAt: state.dataUpdatedAt,
      usedAt,
    };
    try {
      usageByHash.set(queryHash, { size: await storage.writeEntry(queryHash, entry), usedAt });
    } catch {
      // An outdated entry must not survive: the sync cursor is about to move past its changes.
      await removeEntry(queryHash);
    }
  }

  async function removeEntry(queryHash: string): Promise<void> {
    usageByHash.delete(queryHash);
    await storage.removeEntry(queryHash);
  }

  async function evictEntries(maxSizeBytes: number): Promise<void> {
    const usages = [...usageByHash].sort(([, first], [, second]) => first.usedAt - second.usedAt);
    for (const [queryHash] of usages) {
      if (getTotalSize() <= maxSizeBytes) break;
      await removeEntry(queryHash);
      const query = queryCache.get(queryHash);
      if (query?.getObserversCount() === 0) queryCache.remove(query);
    }
    store.setState({ sizeBytes: getTotalSize() });
  }

  function flushChanges(): Promise<void> {
    return runSerially(async () => {
      for (const queryHash of [...changedHashes]) {
        if (signal.aborted) return;
        changedHashes.delete(queryHash);
        const query = queryCache.get(queryHash);
        await (query?.state.data === undefined ? removeEntry(queryHash) : writeQuery(query));
      }
      await evictEntries(preferences.getState().cacheLimitMb * BYTES_PER_MB);
    });
  }

  /** Evicts the older half of the cache. Resolves to false if the cache was already empty. */
  async function freeSpace(): Promise<boolean> {
    const sizeBytes = getTotalSize();
    await runSerially(() => evictEntries(sizeBytes / 2));
    return sizeBytes > 0;
  }

  queryCache.subscribe((event) => {
    const { queryHash, meta } = event.query;
    const usage = usageByHash.get(queryHash);
    if (usage && event.type === 'observerAdded') usage.usedAt = Date.now();

    const isDataChange =
      event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    const isChange = isDataChange || event.type === 'observerAdded' || event.type === 'removed';
    if (isChange && !meta?.isTransient) {
      changedHashes.add(queryHash);
      writeTimer.start(WRITE_DELAY_MS);
    }
  });
  signal.addEventListener(
    'abort',
    preferences.subscribe(() => writeTimer.start(WRITE_DELAY_MS)),
  );

  return { store, flushChanges, freeSpace, clearCache: () => runSerially(() => evictEntries(0)) };
}

function limitPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return {
    pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}
