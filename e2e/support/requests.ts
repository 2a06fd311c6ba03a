import type { Page } from '@playwright/test';

declare global {
  interface Window {
    pendingRequestCount: number;
  }
}

/** The page keeps the count, so a restart of the app resets it. */
export async function installRequestCounter(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { fetch } = window;
    window.pendingRequestCount = 0;
    window.fetch = (input, init) => {
      window.pendingRequestCount += 1;
      return fetch(input, init).finally(() => (window.pendingRequestCount -= 1));
    };
  });
}

export async function waitForPendingRequests(page: Page): Promise<void> {
  await page.waitForFunction(() => window.pendingRequestCount === 0);
}
