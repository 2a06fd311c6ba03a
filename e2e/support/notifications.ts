import { expect, type Locator, type Page } from '@playwright/test';

import type { App } from './app';
import { listCapturedMessages } from './capturedMessages';
import { urls } from './servers';
import { storePreferences } from './session';

/** Call before the app starts. */
export async function enableNotifications(page: Page, permission = 'granted'): Promise<void> {
  await storePreferences(page, { areNotificationsEnabled: true });
  const items = { 'push/relay-url': `${urls.simulator}/push`, 'push/permission': permission };
  await page.evaluate((values) => void Object.assign(localStorage, values), items);
}

export function waitForRegistration(page: Page): Promise<unknown> {
  return page.waitForResponse(
    (response) => response.url().endsWith('/device-token') && response.request().method() === 'PUT',
  );
}

export async function signInWithNotifications(app: App, user: { email: string }): Promise<void> {
  await enableNotifications(app.page);
  await Promise.all([waitForRegistration(app.page), app.signIn(user)]);
}

export function setForeground(page: Page, isForeground: boolean): Promise<void> {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}

export function getBanner(page: Page): Locator {
  return page.getByRole('button', { name: /^Notification, / });
}

export function getSystemNotification(page: Page, title: string): Locator {
  return page.getByLabel('Phone notifications').getByRole('button', { name: title });
}

/** What the relay has received for this phone. */
export async function listPushes(page: Page) {
  return listCapturedMessages(
    String(await page.evaluate(() => localStorage.getItem('push/token'))),
  );
}

/** Restarts the app as a tap on this phone's only push would. */
export async function launchFromPush(page: Page): Promise<void> {
  await expect.poll(() => listPushes(page)).toHaveLength(1);
  const [push] = await listPushes(page);
  await page.goto(`${urls.app}/?${new URLSearchParams({ notification: JSON.stringify(push) })}`);
}
