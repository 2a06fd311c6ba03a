import { openConnections, openNewConnection, raiseConnectionError } from '../support/connections';
import { fillFields, getButton } from '../support/controls';
import { getRow } from '../support/inbox';
import { expect, test } from '../support/scenes';
import { urls } from '../support/servers';

test('connections', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openConnections(page);
  await expect(page.getByText('Needs attention', { exact: true })).toBeVisible();
  await capture('connections', { small: true });

  await getButton(page, /^Facebook page/).click();
  await expect(page.getByText('Verify token')).toBeVisible();
  await capture('connection-error');
  await getButton(page, /^Replace credentials/).click();
  await capture('connection-credentials');
  await getButton(page, 'Close').click();
  await getButton(page, 'Archive connection').click();
  await capture('connection-archive');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Website chat/).click();
  await capture('connection-web-chat');
  await getButton(page, 'Back').click();

  await getButton(page, 'Link the phone').click();
  await expect(page.getByRole('img', { name: 'QR code for WhatsApp' })).toBeVisible();
  // Further requests would make the fake gateway link the phone.
  await page.route(`${urls.api}/connections/*/qr-code`, () => undefined);
  await capture('connection-qr-code', { small: true });
  await getButton(page, 'Link with a code instead').click();
  await fillFields(page, { 'WhatsApp number': '415 555 0101' });
  await getButton(page, 'Get a code').click();
  await expect(page.getByRole('button', { name: 'Copy code' })).toBeVisible();
  await capture('connection-pairing-code');
});

test('new connection', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openConnections(page);
  await getButton(page, 'Add connection').click();
  await capture('connection-channels');
  await getButton(page, /^WhatsApp direct/).click();
  await expect(page.getByText('WhatsApp can ban this number')).toBeVisible();
  await capture('connection-new-direct');
  await getButton(page, 'Close').click();

  await openNewConnection(page, 'Web chat');
  await getButton(page, 'Continue').click();
  await capture('connection-new-web-chat');
  await getButton(page, 'Close').click();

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
  await getButton(page, 'Check and connect').click();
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
  await getButton(page, /^Orthodontics/).click();
  await capture('connection-offline');
  await getButton(page, 'Edit connection').click();
  await capture('connection-edit');

  await app.goOnline();
  await page.route(listUrl, (route) => route.fulfill({ status: 500 }));
  await app.signIn(await emptyCompany.createUser('Ben Cole', 'supervisor'));
  await openConnections(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('connections-failed');
  await page.route(listUrl, () => undefined);
  await getButton(page, 'Try again').click();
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
