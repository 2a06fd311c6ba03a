import type { SocketClient } from './socketClient';
import type { Schemas } from '../api/types';
import { createTimer, type Timer } from '../lib/timer';

export type Activity = Schemas['Activity'];

type ActiveState = Exclude<Activity['state'], 'left'>;

// The server stores no activity, so each phone repeats its own and expires that of others.
export const REPEAT_INTERVAL_MS = { viewing: 20_000, typing: 3000 };
export const EXPIRY_MS = { viewing: 45_000, typing: 8000 };

type Options = {
  socket: Pick<SocketClient, 'sendFrame' | 'subscribeToFrames'>;
  conversationId: string;
  /** Aborting announces that the user has left. */
  signal: AbortSignal;
  onChange: (activities: Activity[]) => void;
};

/** Announces that the user is viewing the conversation, and reports who else is. */
export function startActivityTracker({ socket, conversationId, signal, onChange }: Options) {
  const activities = new Map<Activity['user_id'], { activity: Activity; expiryTimer: Timer }>();
  const repeatTimer = createTimer(() => announceState(hasTyped ? 'typing' : 'viewing'), signal);
  let ownState: ActiveState = 'viewing';
  let hasTyped = false;
  let isReply = false;

  function sendState(state: Activity['state']): void {
    socket.sendFrame({
      type: 'activity',
      conversation_id: conversationId,
      state,
      is_reply: isReply,
    });
  }

  function announceState(state: ActiveState): void {
    ownState = state;
    hasTyped = false;
    sendState(state);
    repeatTimer.restart(REPEAT_INTERVAL_MS[state]);
  }

  /**
   * Call it on every keystroke, and with false once the input is empty. A web chat visitor sees
   * the typing only if `draft.isReply`.
   */
  function setTyping(isTyping: boolean, draft = { isReply: false }): void {
    isReply = draft.isReply;
    const state = isTyping ? 'typing' : 'viewing';
    if (state === ownState) hasTyped = isTyping;
    else announceState(state);
  }

  function storeActivity(activity: Activity): void {
    const { user_id: userId, state } = activity;
    const previous = activities.get(userId);
    previous?.expiryTimer.cancel();
    if (state === 'left') {
      activities.delete(userId);
    } else {
      const expiryTimer = createTimer(() => storeActivity({ ...activity, state: 'left' }), signal);
      expiryTimer.start(EXPIRY_MS[state]);
      activities.set(userId, { activity, expiryTimer });
      // A colleague who has just arrived would otherwise wait for the next repetition.
      if (!previous) sendState(ownState);
    }
    onChange(Array.from(activities.values(), (entry) => entry.activity));
  }

  const unsubscribe = socket.subscribeToFrames((frame) => {
    if (frame.type === 'ready') sendState(ownState);
    if (frame.type === 'conversation.activity' && frame.data.conversation_id === conversationId) {
      storeActivity(frame.data);
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    sendState('left');
    onChange([]);
  });

  announceState('viewing');
  return { setTyping };
}
