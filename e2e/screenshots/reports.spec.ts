import type { Page } from '@playwright/test';

import { createCustomer } from '../support/customer';
import { getRows, searchInbox, selectMenuAction } from '../support/inbox';
import { openReports } from '../support/reports';
import { expect, test } from '../support/scenes';
import { urls } from '../support/servers';
import { openConversation } from '../support/thread';

function scrollToText(page: Page, text: string): Promise<void> {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('reports', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openReports(page);
  await expect(page.getByText('Customer rating')).toBeVisible();
  await capture('reports', { small: true });
  await scrollToText(page, 'Opened per day');
  await capture('reports-week', { small: true });
  await page.getByRole('radio', { name: 'Today' }).click();
  await scrollToText(page, 'Opened per hour');
  await capture('reports-today');
  await page.getByRole('radio', { name: '30 days' }).click();
  await scrollToText(page, 'Opened per day');
  await capture('reports-month');
  await scrollToText(page, 'By channel');
  await capture('reports-breakdowns', { small: true });
  await page.getByRole('button', { name: /agents online/ }).click();
  await expect(page.getByText('Seen just now').first()).toBeVisible();
  await capture('reports-agents-online');
});

test('Inbox opened from a count', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openReports(page);
  await page.getByRole('button', { name: /^Resolved today/ }).click();
  await expect(getRows(page).first()).toBeVisible();
  await capture('reports-resolved-today');
});

test('reports offline', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openReports(page);
  await expect(page.getByText('Customer rating')).toBeVisible();
  await app.goOffline();
  await expect(page.getByText(/^As of/)).toBeVisible();
  await capture('reports-offline');
});

test('report states', async ({ page, app, emptyCompany, capture }) => {
  const reportUrls = new RegExp(`^${urls.api}/reports`);
  await app.signIn(emptyCompany.admin);
  await openReports(page);
  await expect(page.getByText('No ratings')).toBeVisible();
  await capture('reports-empty');

  const queue = await emptyCompany.createQueue('Orthodontics and implant consultations');
  const connection = await emptyCompany.createConnection('whatsapp_official', 'Main line', queue);
  await createCustomer('Marina Costa', connection, emptyCompany.admin).sendMessage('Hello');
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(page.getByText('Waiting by queue')).toBeVisible();
  await capture('reports-long-name');
  await scrollToText(page, 'By channel');
  await capture('reports-long-name-breakdowns');

  await page.route(reportUrls, (route) => route.fulfill({ status: 500 }));
  await app.signIn(await emptyCompany.createUser('Ben Cole', 'supervisor'));
  await openReports(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('reports-failed');
  await page.route(reportUrls, () => undefined);
  await page.getByRole('button', { name: 'Try again' }).click();
  await capture('reports-loading');
});

test('rating', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await searchInbox(page, 'Fatima');
  await openConversation(page, 'Fatima Zahra');
  await expect(page.getByText('Rated 5 out of 5')).toBeVisible();
  await capture('rating-thread');
  await selectMenuAction(page, 'Open contact');
  await scrollToText(page, 'Latest ratings');
  await capture('rating-contact');
});
