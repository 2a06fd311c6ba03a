import type { Locator, Page } from '@playwright/test';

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
  await row.hover({ position: { x: 300, y: 40 } });
  const box = await row.boundingBox();
  await mouse.down();
  await mouse.move(60, (box?.y ?? 0) + 40, { steps: 10 });
  await mouse.up();
}

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
