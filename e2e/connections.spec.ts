import {
  openConnections,
  openNewConnection,
  raiseConnectionError,
  scanQrCode,
} from './support/connections';
import { fillFields } from './support/controls';
import { expect, test } from './support/fixtures';
import { getRow } from './support/inbox';

test('an administrator connects a Page after correcting its token', async ({
  page,
  app,
  company,
}) => {
  await app.signIn(company.admin);
  await openConnections(page);
  await openNewConnection(page, 'Messenger');
  await fillFields(page, {
    'Page ID': '30017',
    'Access token': 'expired',
    'App secret': 'app-secret',
    Name: 'Facebook page',
  });
  await page.getByRole('button', { name: 'Check and connect' }).click();
  await expect(page.getByText('The access token is invalid or has expired.')).toBeVisible();

  await fillFields(page, { 'Access token': 'access-token-30017' });
  await page.getByRole('button', { name: 'Check and connect' }).click();

  await expect(page.getByRole('button', { name: 'Archive connection' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('2 of 2 connected')).toBeVisible();
});

test('an administrator links a phone by QR code', async ({ page, app, company }) => {
  await app.signIn(company.admin);
  await openConnections(page);
  await openNewConnection(page, 'WhatsApp direct');
  await expect(page.getByText('WhatsApp can ban this number')).toBeVisible();

  await fillFields(page, { Name: 'Billing phone' });
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('img', { name: 'QR code for WhatsApp' })).toBeVisible();
  await scanQrCode(company.admin, 'Billing phone');

  await expect(page.getByText('+1 415-555-0101')).toBeVisible();
});

test('an administrator edits and reconnects a failed connection', async ({
  page,
  app,
  company,
}) => {
  await raiseConnectionError(company.connection);
  await app.signIn(company.admin);
  await openConnections(page);
  await page.getByRole('button', { name: /^Main line Error/ }).click();

  await page.getByRole('button', { name: 'Edit connection' }).click();
  await fillFields(page, { Name: 'Front desk' });
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Reconnect' }).click();

  await expect(page.getByText('Front desk reconnected')).toBeVisible();
});

for (const channel of ['instagram', 'messenger', 'whatsapp_direct'] as const) {
  test(`an agent answers a customer on ${channel}`, async ({ page, app, company }) => {
    const connection = await company.createConnection(channel, 'Second line', company.queue);
    const customer = company.createCustomer('Sara Lind', connection);
    await customer.startConversation('Are you open today?', company.agent);
    await app.signIn(company.agent);
    await getRow(page, 'Sara Lind').click();

    await page.getByRole('textbox', { name: 'Message' }).fill('Until six');
    await page.getByRole('button', { name: 'Send', exact: true }).click();

    await expect.poll(customer.listReceivedTexts).toEqual(['Until six']);
  });
}
