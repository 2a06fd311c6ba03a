import { expect, test } from '../support/scenes';
import { urls } from '../support/servers';

test('customer simulator', async ({ page, demo, capture }) => {
  const { data: connections } = await demo.admin.api.GET('/connections');
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(urls.simulator);
  await page.getByLabel('Connection').selectOption({ value: connections?.items[0]?.id });
  await page.getByRole('button', { name: 'Marina Costa +14155550142' }).click();
  await expect(page.getByText('Shall I book it for you?')).toBeVisible();
  await capture('simulator');
});
