import type { Page } from '@playwright/test';

import { urls } from './servers';
import { createSession } from './users';

/** Stores what the app stores after a sign-in. The page must be on the app's origin. */
export async function storeSession(page: Page, email: string): Promise<void> {
  const { token, ...details } = await createSession(email);
  await page.evaluate((value) => localStorage.setItem('session-token', value), token);
  await storeEntry(page, 'device/session', { serverUrl: urls.api, ...details });
}

export function storePreferences(page: Page, preferences: object): Promise<void> {
  return storeEntry(page, 'device/preferences', { serverUrl: urls.api, ...preferences });
}

function storeEntry(page: Page, key: string, value: object): Promise<void> {
  const entry = { key, text: JSON.stringify({ formatVersion: 1, value }) };
  return page.evaluate(({ key, text }) => localStorage.setItem(key, text), entry);
}
