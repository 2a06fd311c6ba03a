import type { Page } from '@playwright/test';

import { createDeal, fetchDeal, getDealCard, openPipeline, startCardDrag } from '../support/crm';
import { expect, test } from '../support/fixtures';

async function dragToWon(page: Page): Promise<void> {
  await startCardDrag(page, 'New', 'Clear aligners');
  await page.mouse.move(340, 240, { steps: 10 });
  await page.mouse.up();
}

async function chooseWonInSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Move Clear aligners' }).click();
  await page.getByRole('radio', { name: 'Won' }).click();
}

for (const [method, moveToWon] of Object.entries({
  drag: dragToWon,
  'Move to': chooseWonInSheet,
})) {
  test(`moving a deal from New to Won by ${method} closes it and shows in its history`, async ({
    app,
    page,
    company,
  }) => {
    const deal = await createDeal(company.agent);
    await openPipeline(app, company.agent);

    await moveToWon(page);

    await expect
      .poll(async () => (await fetchDeal(company.agent, deal.id)).closed_at)
      .not.toBeNull();
    await page.getByRole('tab', { name: 'Won' }).click();
    await getDealCard(page, 'Won').click();
    await expect(page.getByText(/^Won on /)).toBeVisible();
    await expect(page.getByRole('listitem')).toContainText(['New → Won', 'Created in New']);
  });
}
