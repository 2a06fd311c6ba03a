import type { Page, Route } from '@playwright/test';

import { getRow, selectRowAction, selectTab } from '../support/inbox';
import { expect, test } from '../support/scenes';
import { urls } from '../support/servers';

async function writeMessage(page: Page, contactName: string, text: string, { isSent = true } = {}) {
  await getRow(page, contactName).click();
  await page.getByLabel('Message', { exact: true }).fill(text);
  if (isSent) await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('offline inbox and unsent changes', async ({ page, app, company, customer, capture }) => {
  for (const name of ['Tom Becker', 'Sara Lind', 'Maximiliane von Hohenberg-Lichtenstein']) {
    await company.createCustomer(name).startConversation('Is the invoice ready?', company.agent);
  }
  await customer.sendMessage('Could we move it to Friday?');
  await app.signIn(company.agent);
  await expect(getRow(page, 'Tom Becker')).toContainText('Reception');
  await selectTab(page, 'Queue');
  await expect(getRow(page, customer.name)).toBeVisible();

  await app.goOffline();
  await writeMessage(page, customer.name, 'Of course, Friday at 14:30 is free.');
  await customer.startConversation('Anyone there?', company.colleague);
  await app.goOnline();
  await expect(page.getByText('1 message couldn’t be sent')).toBeVisible();

  await app.goOffline();
  await selectTab(page, 'Mine');
  await writeMessage(page, 'Sara Lind', 'The quote covers all four veneers', { isSent: false });
  await writeMessage(page, 'Maximiliane', 'The invoice is on its way.');
  await selectRowAction(page, 'Tom Becker', 'Resolve');
  await expect(page.getByText('2 queued')).toBeVisible();
  await expect(page.getByText('Couldn’t send the message')).not.toBeInViewport();
  await capture('offline-inbox', { small: true });

  await page.getByRole('searchbox').fill('invoice');
  await expect(page.getByText('saved on this phone')).toBeVisible();
  await capture('offline-search');

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('offline-unsent', { small: true });
});

test('returning connection', async ({ page, app, company, customer, capture }) => {
  await customer.startConversation('Is the invoice ready?', company.agent);
  await app.signIn(company.agent);
  await expect(getRow(page, customer.name)).toContainText('Reception');
  await app.goOffline();
  await writeMessage(page, customer.name, 'The invoice is on its way.');
  const sendRoute = new Promise<Route>((resolve) => {
    void page.route(`${urls.api}/conversations/*/messages`, (route) =>
      route.request().method() === 'POST' ? resolve(route) : route.fallback(),
    );
  });

  await app.goOnline();
  await expect(page.getByText('Syncing…')).toBeVisible();
  await capture('offline-syncing');

  await (await sendRoute).continue();
  await expect(page.getByText('Back online')).toBeVisible();
  await capture('offline-back-online');
});
