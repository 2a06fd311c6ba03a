import type { Page, Route, WebSocketRoute } from '@playwright/test';

import { urls } from './servers';

const NETWORK_STATE_KEY = 'network-state';

/**
 * Playwright's setOffline is no airplane mode: it blocks the app's own bundle, leaves sockets
 * open, and reports `navigator.onLine` as true again after a reload.
 */
export async function createNetworkControl(page: Page) {
  const apiRequests = `${urls.api}/**`;
  const sockets: WebSocketRoute[] = [];
  let isOffline = false;

  await page.addInitScript((key) => {
    const get = () => sessionStorage.getItem(key) !== 'offline';
    Object.defineProperty(navigator, 'onLine', { get });
  }, NETWORK_STATE_KEY);

  await page.routeWebSocket(/\/ws$/, async (socket) => {
    if (isOffline) await socket.close();
    else sockets.push(socket, socket.connectToServer());
  });

  async function goOffline(): Promise<void> {
    isOffline = true;
    await page.route(apiRequests, abortRequest);
    await reportNetworkState(page, 'offline');
    await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  }

  async function goOnline(): Promise<void> {
    isOffline = false;
    await page.unroute(apiRequests, abortRequest);
    await reportNetworkState(page, 'online');
  }

  return { goOffline, goOnline };
}

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

function reportNetworkState(page: Page, state: 'online' | 'offline'): Promise<void> {
  return page.evaluate(
    (entry) => {
      sessionStorage.setItem(entry.key, entry.state);
      window.dispatchEvent(new Event(entry.state));
    },
    { key: NETWORK_STATE_KEY, state },
  );
}
