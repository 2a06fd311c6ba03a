import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import type { ScrollTarget } from './useThreadScroll';
import { getErrorMessage } from '../../api/errorMessages';
import { getThreadQuery, type Thread } from '../../api/messages';
import { showToast } from '../../ui/toast';
import { useRuntime } from '../session/useRuntime';
import { useIsOnline } from '../sync/useIsOnline';

type WindowState = {
  /** The message that the loaded pages surround. Undefined for the latest messages. */
  anchorId?: string;
  target?: ScrollTarget;
  /** The message to go to. The current window stays on screen while it is being fetched. */
  requestedId?: string;
  failure?: { reason: string };
};

/** The loaded part of a thread: the latest messages, or the surroundings of an older one. */
export function useThreadWindow(conversationId: string, linkedMessageId: string | undefined) {
  const { client } = useRuntime();
  const isOnline = useIsOnline();
  const [state, setState] = useState<WindowState>({ requestedId: linkedMessageId });
  const [handledLinkId, setHandledLinkId] = useState(linkedMessageId);
  const { anchorId, target, requestedId, failure } = state;

  const query = useInfiniteQuery({
    ...getThreadQuery(client, conversationId, anchorId),
    staleTime: Infinity,
  });
  const isLoaded = containsMessage(query.data, requestedId);
  const requestedQuery = useInfiniteQuery({
    ...getThreadQuery(client, conversationId, requestedId),
    enabled: requestedId !== undefined && !isLoaded,
  });

  const goToMessage = useCallback(
    (messageId?: string) => setState((current) => ({ ...current, requestedId: messageId })),
    [],
  );
  const goToLatest = useCallback(() => setState({ target: {} }), []);

  if (linkedMessageId !== handledLinkId) {
    setHandledLinkId(linkedMessageId);
    goToMessage(linkedMessageId);
  } else if (requestedId && (isLoaded || requestedQuery.data)) {
    setState({ anchorId: isLoaded ? anchorId : requestedId, target: { entryId: requestedId } });
  } else if (requestedId && (!isOnline || requestedQuery.error)) {
    const reason = isOnline ? getErrorMessage(requestedQuery.error) : 'Needs a connection';
    setState({ anchorId, target, failure: { reason } });
  }

  useEffect(() => {
    if (failure)
      showToast({ tone: 'error', title: 'Couldn’t go to that message', detail: failure.reason });
  }, [failure]);

  const isOpeningLink = requestedId !== undefined && requestedId === linkedMessageId && !target;
  return { query, anchorId, target, isOpeningLink, goToMessage, goToLatest };
}

function containsMessage(thread: Thread | undefined, messageId: string | undefined): boolean {
  return Boolean(
    messageId && thread?.pages.some((page) => page.items.some(({ id }) => id === messageId)),
  );
}
