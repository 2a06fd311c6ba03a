import { type AppNotification, getNotificationTag } from '../src/api/notifications';
import type { PushMessage, PushService } from '../src/services/PushService';

type Listener = (message: PushMessage) => void;

type Options = {
  token: string;
  isForeground: () => boolean;
  /** Receives the system's notifications, newest first. */
  onDeliveredChange?: (messages: PushMessage[]) => void;
};

/** An in-memory PushService, with the controls of the platform and of the phone's user. */
export function createFakePush({ token, isForeground, onDeliveredChange }: Options) {
  const receiveListeners = new Set<Listener>();
  const tapListeners = new Set<Listener>();
  const state = {
    hasPermission: true,
    promptCount: 0,
    areSettingsOpen: false,
    badgeCount: 0,
    delivered: [] as PushMessage[],
  };
  let pendingTap: PushMessage | undefined;

  function setDelivered(messages: PushMessage[]): void {
    state.delivered = messages;
    onDeliveredChange?.(messages);
  }

  function receivePush(message: PushMessage): void {
    if (isForeground()) receiveListeners.forEach((listener) => listener(message));
    else setDelivered([message, ...state.delivered]);
  }

  /** A tap without a listener waits for the next one, as at a cold start. */
  function tapNotification(message: PushMessage): void {
    setDelivered(state.delivered.filter((delivered) => delivered !== message));
    pendingTap = tapListeners.size === 0 ? message : undefined;
    tapListeners.forEach((listener) => listener(message));
  }

  const service: PushService = {
    hasPermission: async () => state.hasPermission,
    requestPermission: async () => {
      state.promptCount += 1;
    },
    openSettings: async () => {
      state.areSettingsOpen = true;
    },
    register: (listener) => {
      listener({ token, platform: 'android' });
      return () => undefined;
    },
    onReceive: (listener) => {
      receiveListeners.add(listener);
      return () => void receiveListeners.delete(listener);
    },
    onTap: (listener) => {
      tapListeners.add(listener);
      if (pendingTap) tapNotification(pendingTap);
      return () => void tapListeners.delete(listener);
    },
    presentNotification: async (_tag, message) => setDelivered([message, ...state.delivered]),
    dismissNotifications: async (tagPrefixes = ['']) =>
      setDelivered(
        state.delivered.filter(({ data }) => {
          const tag = getNotificationTag(data as AppNotification);
          return !tagPrefixes.some((prefix) => tag.startsWith(prefix));
        }),
      ),
    setBadgeCount: async (count) => {
      state.badgeCount = count;
    },
  };

  return { service, state, receivePush, tapNotification };
}
