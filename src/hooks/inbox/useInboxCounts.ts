import { useQuery } from '@tanstack/react-query';

import { useQueuedChanges } from './useQueuedChanges';
import { getInboxCountsQuery, type InboxCounts } from '../../api/conversations';
import { adjustInboxCounts } from '../../api/inboxQuery';
import { useApiClient, useUserId } from '../session/useRuntime';

/** The server's counts with the queued changes applied. */
export function useInboxCounts(): InboxCounts | undefined {
  const userId = useUserId();
  const changes = useQueuedChanges();
  const { data } = useQuery(getInboxCountsQuery(useApiClient()));
  return (
    data && changes.reduce((counts, change) => adjustInboxCounts(counts, change, userId), data)
  );
}
