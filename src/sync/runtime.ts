import type { QueryClient } from '@tanstack/react-query';

import { type CacheEntry, type CachePersister, loadCachePersister } from './cachePersister';
import { createCacheWriter } from './cacheWriter';
import { type Checkpoint, loadCatchUp } from './catchUp';
import { createEventDispatcher } from './eventDispatcher';
import { startLiveUpdates } from './liveUpdates';
import { createMediaLibrary, type MediaLibrary } from './media/mediaLibrary';
import { dismissObsoleteNotifications } from './notificationCleanup';
import { type ApiClient, createApiClient } from '../api/client';
import type { Company } from '../api/company';
import { type ApiError, isSessionError, NetworkError } from '../api/errors';
import type { User } from '../api/users';
import type { Services } from '../services/Services';
import { type Draft, type Drafts, loadDrafts } from '../stores/drafts';
import { createEntryStorage } from '../stores/entryStorage';
import { loadOutboundQueue, type OutboundQueue } from '../stores/outboundQueue';
import type { PreferencesStore } from '../stores/preferences';
import type { SyncStatusStore } from '../stores/syncStatus';
import type { Operation, QueueItem } from './operations/operations';
import { type Prefetcher, startPrefetching } from './prefetch';
import { createQueryClient } from './queryClient';
import { createQueueSender, type QueueSender } from './queueSender';
import { createSocketClient, type SocketClient } from './socketClient';

/** `user` and `company` are as of sign-in. useCurrentUser and useCompany return the current ones. */
export type Session = { serverUrl: string; token: string; user: User; company: Company };

/** Everything that lives as long as one user is signed in. */
export type Runtime = {
  session: Session;
  services: Services;
  client: ApiClient;
  queryClient: QueryClient;
  cache: CachePersister;
  queue: OutboundQueue<Operation>;
  sender: QueueSender;
  drafts: Drafts;
  mediaLibrary: MediaLibrary;
  socket: SocketClient;
  syncStatus: SyncStatusStore;
  catchUp: () => Promise<boolean>;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  eraseStoredData: () => Promise<void>;
};

type Options = {
  session: Session;
  services: Services;
  preferences: PreferencesStore;
  signal: AbortSignal;
  onSessionError: (error: ApiError) => void;
};

/** Resolves once the stored data is loaded. Nothing here waits for the network. */
export async function startRuntime(options: Options): Promise<Runtime> {
  const { session, services, preferences, signal } = options;
  const { serverUrl, token, user } = session;

  const getPrefix = (name: string) => `user/${serverUrl}/${user.id}/${name}/`;
  const cacheStorage = createEntryStorage<CacheEntry>(services.storage, getPrefix('cache'));
  const syncStorage = createEntryStorage<Checkpoint>(services.storage, getPrefix('sync'));

  const queryClient = createQueryClient();
  const cache = await loadCachePersister({
    queryClient,
    storage: cacheStorage,
    preferences,
    signal,
  });
  const dispatcher = createEventDispatcher(
    queryClient,
    createCacheWriter(queryClient, user.id, signal),
    (events) => dismissObsoleteNotifications(services.push, queryClient, events),
  );

  const { freeSpace } = cache;
  const queueStorage = createEntryStorage<QueueItem>(
    services.storage,
    getPrefix('queue'),
    freeSpace,
  );
  const draftStorage = createEntryStorage<Draft>(services.storage, getPrefix('drafts'), freeSpace);
  const queue = await loadOutboundQueue<Operation>(queueStorage);
  const drafts = await loadDrafts(draftStorage);
  const mediaLibrary = createMediaLibrary({
    services,
    serverUrl,
    token,
    userId: user.id,
    queue,
    drafts,
    signal,
  });

  function reportSessionError(error: unknown): void {
    if (isSessionError(error) && !signal.aborted) options.onSessionError(error);
  }

  function handleRequestError(error: unknown): void {
    reportSessionError(error);
    if (error instanceof NetworkError) void catchUp();
  }

  const clientOptions = { fetch: services.fetch, serverUrl, token, onError: handleRequestError };
  const { syncStatus, catchUp, recordPosition } = await loadCatchUp({
    client: createApiClient({ ...clientOptions, onError: reportSessionError }),
    queryClient,
    dispatcher,
    persister: cache,
    storage: syncStorage,
    signal,
    onSuccess: () => sender.drainQueue(),
    onCacheReload: () => prefetcher.resetPrefetchedIds(),
  });
  const sender: QueueSender = createQueueSender({
    queue,
    syncStatus,
    dispatcher,
    signal,
    catchUp,
    uploadMedia: mediaLibrary.uploadMedia,
    createClient: (idempotencyKey) => createApiClient({ ...clientOptions, idempotencyKey }),
  });

  const runtime: Runtime = {
    session,
    services,
    client: createApiClient(clientOptions),
    queryClient,
    cache,
    queue,
    sender,
    drafts,
    mediaLibrary,
    // Catching up after each disconnect detects a revoked session, and polls where sockets are blocked.
    socket: createSocketClient({
      services,
      serverUrl,
      token,
      signal,
      onDisconnect: () => void catchUp(),
    }),
    syncStatus,
    catchUp,
    signal,
    eraseStoredData: async () => {
      const storages = [cacheStorage, syncStorage, queueStorage, draftStorage];
      await Promise.all(storages.map((storage) => storage.removeEntries()));
      await mediaLibrary.eraseFiles();
    },
  };
  const prefetcher: Prefetcher = startPrefetching(runtime);
  startLiveUpdates(runtime, dispatcher, recordPosition);
  return runtime;
}
