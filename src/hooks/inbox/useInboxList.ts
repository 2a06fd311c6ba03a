import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useQueuedChanges } from './useQueuedChanges';
import {
  type Conversation,
  getConversationListQuery,
  type InboxQuery,
} from '../../api/conversations';
import { matchesInboxQuery, sortConversations } from '../../api/inboxQuery';
import { flattenPages } from '../../api/pages';
import { getCachedConversations } from '../../sync/cachedRecords';
import { searchCachedConversations } from '../../sync/offlineSearch';
import { useRuntime, useUserId } from '../session/useRuntime';
import { useIsOnline } from '../sync/useIsOnline';

/** `conversations` includes the queued changes, and is undefined while there is nothing to show. */
export function useInboxList(inboxQuery: InboxQuery) {
  const { client, queryClient } = useRuntime();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const changes = useQueuedChanges();
  const query = useInfiniteQuery(getConversationListQuery(client, inboxQuery));
  const { q: searchText } = inboxQuery;
  const isOfflineResult = !isOnline && !query.data;

  // Online, the matches on this phone stand in until the server's arrive.
  const isSearchingCache = isOfflineResult || query.isPending;
  const cachedMatches = useMemo(
    () =>
      searchText && isSearchingCache ? searchCachedConversations(queryClient, searchText) : [],
    [queryClient, searchText, isSearchingCache],
  );

  function getCandidates(): Conversation[] | undefined {
    if (query.data) return flattenPages(query.data);
    if (isOfflineResult) return searchText ? cachedMatches : getCachedConversations(queryClient);
    return cachedMatches.length > 0 ? cachedMatches : undefined;
  }

  function buildRows(candidates: Conversation[]): Conversation[] {
    const rowsById = new Map(candidates.map((row) => [row.id, row]));
    for (const { current } of changes) {
      const row = rowsById.get(current.id);
      if (!searchText) rowsById.set(current.id, current);
      else if (row) rowsById.set(current.id, { ...current, search_match: row.search_match });
    }
    const rows = [...rowsById.values()].filter((row) => matchesInboxQuery(row, inboxQuery, userId));
    return sortConversations(rows, inboxQuery);
  }

  const candidates = getCandidates();
  return { query, conversations: candidates && buildRows(candidates), isOfflineResult };
}
