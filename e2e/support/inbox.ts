import type { Locator, Page } from '@playwright/test';

import { longPress, startPress } from './app';
import { PASSWORD } from './users';

export function getRows(page: Page): Locator {
  return page.getByLabel('Conversations', { exact: true }).getByRole('button');
}

export function getRow(page: Page, contactName: string): Locator {
  return getRows(page).filter({ hasText: contactName });
}

export function selectTab(page: Page, name: 'Mine' | 'Queue' | 'All'): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Waits for the server's results, which replace the matches found on the phone. */
export async function searchInbox(page: Page, text: string): Promise<void> {
  await Promise.all([
    page.waitForResponse((response) => new URL(response.url()).searchParams.get('q') === text),
    page.getByRole('searchbox').fill(text),
  ]);
}

export async function selectRowAction(
  page: Page,
  contactName: string,
  name: string,
): Promise<void> {
  await longPress(getRow(page, contactName));
  await page.getByRole('button', { name, exact: true }).click();
}

export async function applyFilters(page: Page, names: string[]): Promise<void> {
  await page.getByRole('button', { name: /^Filters/ }).click();
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
  await page.getByRole('button', { name: /^Apply/ }).click();
}

export async function selectMenuAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Conversation actions' }).click();
  await page.getByRole('button', { name, exact: true }).click();
}

export async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  const { y } = await startPress(row, { x: 300, y: 40 });
  await mouse.move(60, y + 40, { steps: 10 });
  await mouse.up();
}

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
