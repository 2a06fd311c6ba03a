import { useInfiniteQuery } from '@tanstack/react-query';

import { getThreadQuery, type Message } from '../../api/messages';
import { flattenPages } from '../../api/pages';
import { useApiClient } from '../session/useRuntime';

/** The current version of `snapshot`: a queued or scheduled message can be sent during its edit. */
export function useEditedMessage(
  conversationId: string,
  snapshot: Message | undefined,
): Message | undefined {
  const { data } = useInfiniteQuery({
    ...getThreadQuery(useApiClient(), conversationId),
    enabled: false,
    select: (thread) => snapshot && flattenPages(thread).find(({ id }) => id === snapshot.id),
  });
  // The snapshot's body and mentions include any queued edit, which the cache does not.
  return (
    snapshot && { ...snapshot, ...data, body: snapshot.body, mention_ids: snapshot.mention_ids }
  );
}
