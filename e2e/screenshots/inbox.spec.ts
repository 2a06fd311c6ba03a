import { longPress } from '../support/app';
import { getRow, searchInbox, selectMenuAction, selectTab, swipeLeft } from '../support/inbox';
import { expect, test } from '../support/scenes';
import { urls } from '../support/servers';

test('inbox tabs and row actions', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await expect(getRow(page, 'Marina Costa')).toContainText('Reception');
  await capture('inbox', { small: true });

  await selectTab(page, 'Queue');
  await expect(getRow(page, 'Priya Nair')).toBeVisible();
  await capture('inbox-queue');

  await swipeLeft(getRow(page, 'Jonas Weber'));
  await expect(page.getByRole('button', { name: 'Assign to me' })).toBeVisible();
  await capture('inbox-swipe');

  await selectTab(page, 'All');
  await expect(getRow(page, 'Marina Costa')).toBeVisible();
  await capture('inbox-all', { small: true });

  await longPress(getRow(page, 'Marina Costa'));
  await capture('inbox-menu');
});

test('inbox filters and search', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await searchInbox(page, 'book');
  await expect(getRow(page, 'Amara Nwosu')).toBeVisible();
  await capture('inbox-search');

  await searchInbox(page, 'xylophone');
  await expect(page.getByText('No matches')).toBeVisible();
  await capture('inbox-no-match');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  for (const name of ['Open', 'WhatsApp', 'Reception']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await capture('inbox-filters', { small: true });

  await page.getByRole('button', { name: 'Apply 3 filters' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('inbox-filtered');
});

test('inbox loading and error', async ({ page, app, demo, capture }) => {
  const listUrl = `${urls.api}/conversations?*`;
  await page.route(listUrl, () => undefined);
  await app.signIn(demo.admin);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('inbox-loading');

  await page.route(listUrl, (route) => route.fulfill({ status: 500 }));
  await app.launch();
  // The prefetch requests Mine again, which replaces its error with the skeleton.
  await selectTab(page, 'Queue');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('inbox-error');
});

test('inbox of an empty company', async ({ page, app, emptyCompany, capture }) => {
  await emptyCompany.createQueue('Reception');
  await app.signIn(emptyCompany.admin);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await capture('inbox-empty-company', { small: true });
});

test('inbox with nothing assigned', async ({ page, app, company, customer, capture }) => {
  await customer.sendMessage('Hello');
  await app.signIn(company.agent);
  await expect(page.getByText('Nothing assigned to you')).toBeVisible();
  await capture('inbox-empty-tab');
});

test('conversation header', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await getRow(page, 'Marina Costa').click();
  await capture('header', { small: true });

  await page.getByRole('button', { name: 'Conversation actions' }).click();
  await capture('header-menu');
  await page.getByRole('button', { name: 'Close' }).click();

  const sheets = { assign: 'Assign', transfer: 'Transfer queue', tags: 'Tags' };
  for (const [name, action] of Object.entries(sheets)) {
    await selectMenuAction(page, action);
    await expect(page.getByRole(name === 'tags' ? 'checkbox' : 'radio').first()).toBeVisible();
    await capture(`header-${name}`);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await selectMenuAction(page, 'Forward conversation');
  await page.getByLabel('Note (optional)').fill('She asked about the 12-month plan.');
  await page.getByRole('radio', { name: 'Ben Cole' }).click();
  await capture('header-forward', { small: true });
});
