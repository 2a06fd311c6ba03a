import type { Locator, Page } from '@playwright/test';

import { createNetworkControl } from './network';
import { urls } from './servers';
import { storePreferences, storeSession } from './session';

const LONG_PRESS_DURATION_MS = 700;

export type App = Awaited<ReturnType<typeof installApp>>;

/** Prepares `page` as one phone with the app installed and not yet started. */
export async function installApp(page: Page) {
  const network = await createNetworkControl(page);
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

  return { page, launch, signIn, ...network };
}

export function longPress(locator: Locator): Promise<void> {
  return locator.click({ delay: LONG_PRESS_DURATION_MS });
}
