import type { Locator } from '@playwright/test';

import { disableAutoDismiss, longPress } from './support/app';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getBubble } from './support/thread';

async function dragDown(locator: Locator, distance: number): Promise<void> {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  const endY = y + height / 2 + distance;
  await mouse.down();
  await mouse.move(x + width / 2, endY, { steps: 10 });
  // Sideways moves bring the vertical velocity to zero, so that only the distance counts.
  await mouse.move(x, endY, { steps: 25 });
  await mouse.up();
}

test.beforeEach(({ openNewConversation }) => openNewConversation('Hello'));

test('a toast appears below the Back button', async ({ page }) => {
  await disableAutoDismiss(page);
  const backBox = (await getButton(page, 'Back').boundingBox())!;
  await longPress(getBubble(page, 'Hello'));

  await page.getByRole('menuitem', { name: 'Copy' }).click();

  await expect
    .poll(async () => (await page.getByRole('alert').boundingBox())?.y)
    .toBeGreaterThanOrEqual(backBox.y + backBox.height);
});

test('a slow drag of less than half its height closes a sheet', async ({ page }) => {
  await getButton(page, 'Conversation actions').click();
  await expect(getButton(page, 'Open contact')).toBeInViewport();

  await dragDown(page.getByRole('dialog').getByRole('heading'), 140);

  await expect(page.getByRole('dialog')).toBeHidden();
});
