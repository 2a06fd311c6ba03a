import { expect, type Locator, type Page } from '@playwright/test';

import { createNetworkControl } from './network';
import { installRequestCounter, waitForPendingRequests } from './requests';
import { urls } from './servers';
import { storePreferences, storeSession } from './session';
import { durationMs } from '../../src/theme/tokens';

export type App = Awaited<ReturnType<typeof installApp>>;

/** Prepares `page` as one phone with the app installed and not yet started. */
export async function installApp(page: Page) {
  const network = await createNetworkControl(page);
  await installRequestCounter(page);
  // Any document on the app's origin gives access to its storage.
  const blankUrl = `${urls.app}/metadata.json`;
  await page.goto(blankUrl);
  // A banner covers the header, so only tests of notifications switch them on.
  await storePreferences(page, { areNotificationsEnabled: false });

  /** Starts or restarts the app with what it has stored, also while offline. */
  async function launch(): Promise<void> {
    await page.goto(urls.app);
  }

  /** Starts the app with a new session, without the sign-in form. */
  async function signIn(user: { email: string }): Promise<void> {
    if (page.url() !== blankUrl) await page.goto(blankUrl);
    await storeSession(page, user.email);
    await launch();
  }

  async function waitUntilStored(text: string): Promise<void> {
    await page.waitForFunction((value) => JSON.stringify(localStorage).includes(value), text);
  }

  /** Call it before goOffline, so that every run goes offline with the same data on the phone. */
  async function waitForPrefetch(): Promise<void> {
    // The agenda's weeks are requested after every other collection has arrived.
    await waitUntilStored('starts_before');
    await waitForPendingRequests(page);
  }

  return { page, launch, signIn, waitUntilStored, waitForPrefetch, ...network };
}

/** Until the next launch, banners and non-error toasts stay, so a stalled test cannot miss one. */
export async function disableAutoDismiss(page: Page): Promise<void> {
  await page.evaluate(
    (ignoredDelaysMs: number[]) => {
      const startTimer = window.setTimeout.bind(window);
      Object.assign(window, {
        setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
          ignoredDelaysMs.includes(delayMs) ? 0 : startTimer(handler, delayMs, ...args),
      });
    },
    [durationMs.toast, durationMs.banner],
  );
}

/** Leaves the mouse button down. A response can move the element, so they are awaited first. */
export async function startPress(locator: Locator, position?: { x: number; y: number }) {
  await locator.waitFor();
  await waitForPendingRequests(locator.page());
  await locator.hover({ position });
  const box = (await locator.boundingBox())!;
  await locator.page().mouse.down();
  return box;
}

/** Holds until the menu opens: a busy page handles the release before its overdue timers. */
export async function longPress(locator: Locator): Promise<void> {
  const page = locator.page();
  await startPress(locator);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}
