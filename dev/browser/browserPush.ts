// An Android phone's push service. It receives what the server sends to the fake relay.

import { renderTray } from './notificationTray';
import type { PushMessage, PushService } from '../../src/services/PushService';
import { createFakePush } from '../fakePush';

const POLL_INTERVAL_MS = 1000;
const DEFAULT_RELAY_URL = `http://127.0.0.1:${process.env.EXPO_PUBLIC_SIMULATOR_PORT ?? 8001}/push`;

type RelayedPush = PushMessage & { sent_at: string };

export function createBrowserPush(): PushService {
  const token = localStorage.getItem('push/token') ?? `browser-${Math.random().toString(36)}`;
  localStorage.setItem('push/token', token);

  const push = createFakePush({
    token,
    isForeground: () => document.visibilityState === 'visible',
    onDeliveredChange: (messages): void =>
      renderTray(messages, push.tapNotification, () => void push.service.dismissNotifications()),
  });
  let isPolling = false;

  async function fetchPushes(): Promise<RelayedPush[]> {
    const relayUrl = localStorage.getItem('push/relay-url') ?? DEFAULT_RELAY_URL;
    return (await (await fetch(`${relayUrl}/devices/${token}`)).json()) as RelayedPush[];
  }

  async function pollRelay(): Promise<void> {
    isPolling = true;
    for (const { title, body, data, sent_at } of await fetchPushes().catch(() => [])) {
      if (sent_at <= (localStorage.getItem('push/last-sent-at') ?? '')) continue;
      localStorage.setItem('push/last-sent-at', sent_at);
      push.receivePush({ title, body, data });
    }
    setTimeout(() => void pollRelay(), POLL_INTERVAL_MS);
  }

  const launchMessage = new URLSearchParams(location.search).get('notification');
  if (launchMessage) push.tapNotification(JSON.parse(launchMessage) as PushMessage);

  return {
    ...push.service,
    hasPermission: async () => localStorage.getItem('push/permission') !== 'denied',
    openSettings: async () => {
      localStorage.removeItem('push/permission');
      document.dispatchEvent(new Event('visibilitychange'));
    },
    register: (listener) => {
      if (!isPolling) void pollRelay();
      return push.service.register(listener);
    },
  };
}
