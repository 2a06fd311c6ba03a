import type { Page } from '@playwright/test';

import {
  fillFields,
  openConnections,
  openNewConnection,
  raiseConnectionError,
} from '../support/connections';
import { getRow } from '../support/inbox';
import { expect, test } from '../support/scenes';
import { urls } from '../support/servers';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test('connections', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openConnections(page);
  await expect(page.getByText('Needs attention', { exact: true })).toBeVisible();
  await capture('connections', { small: true });

  await pressButton(page, /^Facebook page/);
  await expect(page.getByText('Verify token')).toBeVisible();
  await capture('connection-error');
  await pressButton(page, /^Replace credentials/);
  await capture('connection-credentials');
  await pressButton(page, 'Close');
  await pressButton(page, 'Archive connection');
  await capture('connection-archive');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, /^Website chat/);
  await capture('connection-web-chat');
  await pressButton(page, 'Back');

  await pressButton(page, 'Link the phone');
  await expect(page.getByRole('img', { name: 'QR code for WhatsApp' })).toBeVisible();
  // Further requests would make the fake gateway link the phone.
  await page.route(`${urls.api}/connections/*/qr-code`, () => undefined);
  await capture('connection-qr-code', { small: true });
  await pressButton(page, 'Link with a code instead');
  await fillFields(page, { 'WhatsApp number': '415 555 0101' });
  await pressButton(page, 'Get a code');
  await expect(page.getByRole('button', { name: 'Copy code' })).toBeVisible();
  await capture('connection-pairing-code');
});

test('new connection', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openConnections(page);
  await pressButton(page, 'Add connection');
  await capture('connection-channels');
  await pressButton(page, /^WhatsApp direct/);
  await expect(page.getByText('WhatsApp can ban this number')).toBeVisible();
  await capture('connection-new-direct');
  await pressButton(page, 'Close');

  await openNewConnection(page, 'Web chat');
  await pressButton(page, 'Continue');
  await capture('connection-new-web-chat');
  await pressButton(page, 'Close');

  await openNewConnection(page, 'WhatsApp official');
  await expect(page.getByText('Verify token')).toBeVisible();
  await capture('connection-new-official', { small: true });
  await fillFields(page, {
    'Phone number ID': '106540352',
    'Business account ID': '102290129',
    'Access token': 'expired',
    'App secret': 'app-secret',
    Name: 'Second line',
  });
  await pressButton(page, 'Check and connect');
  await expect(page.getByRole('alert')).toContainText('access token');
  await capture('connection-new-refused');
});

test('connection states', async ({ page, app, emptyCompany, capture }) => {
  const listUrl = `${urls.api}/connections`;
  await app.signIn(emptyCompany.admin);
  await openConnections(page);
  await expect(page.getByText('No connections yet')).toBeVisible();
  await capture('connections-empty');

  const label = 'Orthodontics and implant consultations, Mission District branch';
  await emptyCompany.createConnection('whatsapp_official', label);
  await expect(page.getByText('No default queue')).toBeVisible();
  await app.goOffline();
  await capture('connections-offline', { small: true });
  await pressButton(page, /^Orthodontics/);
  await capture('connection-offline');
  await pressButton(page, 'Edit connection');
  await capture('connection-edit');

  await app.goOnline();
  await page.route(listUrl, (route) => route.fulfill({ status: 500 }));
  await app.signIn(await emptyCompany.createUser('Ben Cole', 'supervisor'));
  await openConnections(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('connections-failed');
  await page.route(listUrl, () => undefined);
  await pressButton(page, 'Try again');
  await capture('connections-loading');
});

test('connection warning', async ({ page, app, company, customer, capture }) => {
  await customer.startConversation('Are you open today?', company.supervisor);
  await raiseConnectionError(company.connection);
  await app.signIn(company.supervisor);
  await getRow(page, 'Marina Costa').click();
  await expect(page.getByText('Main line isn’t connected')).toBeVisible();
  await capture('connection-warning', { small: true });
});
