import { expect, type Page } from '@playwright/test';

import { listCapturedMessages } from './capturedMessages';

export async function openFromMore(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
}

export async function waitForPasswordLink(email: string): Promise<string> {
  await expect.poll(() => listCapturedMessages(email)).toHaveLength(1);
  const [mail] = await listCapturedMessages(email);
  return String(mail?.body.match(/http\S+/));
}
