import { expect, type Locator, type Page } from '@playwright/test';

import { longPress, startPress } from './app';
import { getRow } from './inbox';

export async function openConversation(page: Page, contactName: string): Promise<void> {
  await getRow(page, contactName).first().click();
  await expect(getComposerInput(page)).toBeVisible();
}

export function getComposerInput(page: Page): Locator {
  return page.getByRole('textbox', { name: /^(Message|Internal note)$/ });
}

/** A bubble's name is "Sender: text, time, status". */
export function getBubble(page: Page, name: string | RegExp): Locator {
  return page.getByRole('article', { name });
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposerInput(page).fill(text);
  await page.getByRole('button', { name: /^(Send|Add note|Save)$/ }).click();
  await expect(getComposerInput(page)).toHaveValue('');
}

export async function chooseMessageAction(bubble: Locator, name: string): Promise<void> {
  await longPress(bubble);
  await bubble.page().getByRole('menuitem', { name }).click();
  await expect(bubble.page().getByRole('menu')).toBeHidden();
}

export async function swipeRight(bubble: Locator): Promise<void> {
  const { mouse } = bubble.page();
  const { x, y, width, height } = await startPress(bubble);
  await mouse.move(x + width / 2 + 100, y + height / 2, { steps: 5 });
  await mouse.up();
}

/** Playwright scrolls the list when a closing overlay intercepts its next click. */
export async function closeSheet(page: Page): Promise<void> {
  const closeButton = page.getByRole('button', { name: 'Close' });
  await closeButton.click();
  await expect(closeButton).toBeHidden();
}
