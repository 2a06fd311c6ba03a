import type { Locator } from '@playwright/test';

import { longPress } from './support/app';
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
  const backBox = (await getButton(page, 'Back').boundingBox())!;
  await longPress(getBubble(page, 'Hello'));
  const isBelowButton = page.waitForFunction(
    (minTop) =>
      (document.querySelector('[role=alert]')?.getBoundingClientRect().top ?? 0) >= minTop,
    backBox.y + backBox.height,
  );

  await page.getByRole('menuitem', { name: 'Copy' }).click();

  expect(await (await isBelowButton).jsonValue()).toBe(true);
});

test('a slow drag of less than half its height closes a sheet', async ({ page }) => {
  await getButton(page, 'Conversation actions').click();
  await expect(getButton(page, 'Open contact')).toBeInViewport();

  await dragDown(page.getByRole('dialog').getByRole('heading'), 140);

  await expect(page.getByRole('dialog')).toBeHidden();
});
