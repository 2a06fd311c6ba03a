import { prefetchAgenda } from './prefetchAgenda';
import type { Runtime } from './runtime';
import { getCompanyQuery } from '../api/company';
import { getConnectionsQuery } from '../api/connections';
import { getContactListQuery } from '../api/contacts';
import { getConversationListQuery } from '../api/conversations';
import { getStickersQuery } from '../api/media';
import { getThreadQuery } from '../api/messages';
import { flattenPages } from '../api/pages';
import { getQueuesQuery } from '../api/queues';
import { getQuickRepliesQuery } from '../api/quickReplies';
import { getStagesQuery } from '../api/stages';
import { getTagsQuery } from '../api/tags';
import { getTemplatesQuery } from '../api/templates';
import { getUsersQuery } from '../api/users';
import { createTimer } from '../lib/timer';
import { isOnline } from '../stores/syncStatus';

// The requests of the screen in view go first.
const PREFETCH_DELAY_MS = 1500;

export type Prefetcher = { resetPrefetchedIds: () => void };

/** Keeps what an agent needs offline on the phone, whether or not it has been opened. */
export function startPrefetching(runtime: Runtime): Prefetcher {
  const { client, queryClient, syncStatus, signal } = runtime;
  // A thread is prefetched once, so that a full cache does not evict and fetch it in a loop.
  const prefetchedIds = new Set<string>();

  async function prefetchCollections(): Promise<void> {
    await Promise.all([
      queryClient.prefetchQuery(getCompanyQuery(client)),
      queryClient.prefetchQuery(getConnectionsQuery(client)),
      queryClient.prefetchQuery(getQueuesQuery(client)),
      queryClient.prefetchInfiniteQuery(getContactListQuery(client)),
      queryClient.prefetchQuery(getStagesQuery(client)),
      queryClient.prefetchQuery(getStickersQuery(client)),
      queryClient.prefetchQuery(getTagsQuery(client)),
      queryClient.prefetchQuery(getTemplatesQuery(client)),
      queryClient.prefetchQuery(getQuickRepliesQuery(client)),
      queryClient.prefetchQuery(getUsersQuery(client)),
    ]);
    await prefetchAgenda(runtime);
  }

  async function prefetchOwnThreads(): Promise<void> {
    const listQuery = getConversationListQuery(client, { tab: 'mine' });
    await queryClient.prefetchInfiniteQuery(listQuery);
    const pages = queryClient.getQueryData(listQuery.queryKey);
    const ownIds = new Set(pages ? flattenPages(pages).map(({ id }) => id) : []);
    for (const id of prefetchedIds) if (!ownIds.has(id)) prefetchedIds.delete(id);
    for (const id of ownIds) {
      const threadQuery = getThreadQuery(client, id);
      const isCached = () => queryClient.getQueryData(threadQuery.queryKey) !== undefined;
      if (signal.aborted || prefetchedIds.has(id)) continue;
      if (!isCached()) await queryClient.prefetchInfiniteQuery(threadQuery);
      if (isCached()) prefetchedIds.add(id);
    }
  }

  const timer = createTimer(() => void prefetchCollections().then(prefetchOwnThreads), signal);
  syncStatus.subscribe((status) => {
    if (isOnline(status)) timer.start(PREFETCH_DELAY_MS);
  });
  return { resetPrefetchedIds: () => prefetchedIds.clear() };
}
