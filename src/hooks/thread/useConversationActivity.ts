import { useEffect, useState } from 'react';

import { type Activity, startActivityTracker } from '../../sync/activityTracker';
import { useIsScreenActive } from '../common/useIsScreenActive';
import { useRuntime } from '../session/useRuntime';

/** Who else is viewing or typing. The user's own typing is detected from changes to the draft. */
export function useConversationActivity(conversationId: string): Activity[] {
  const { socket, drafts } = useRuntime();
  const isActive = useIsScreenActive();
  const [activities, setActivities] = useState<Activity[]>([]);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const { signal } = controller;
    const tracker = startActivityTracker({
      socket,
      conversationId,
      signal,
      onChange: setActivities,
    });
    const unsubscribe = drafts.store.subscribe((state, previousState) => {
      const draft = state[conversationId];
      if (draft?.text === previousState[conversationId]?.text) return;
      tracker.setTyping(Boolean(draft?.text), { isReply: !draft?.isNote });
    });
    return () => {
      unsubscribe();
      controller.abort();
    };
  }, [isActive, socket, drafts, conversationId]);

  return activities;
}
