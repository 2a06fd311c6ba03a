import { expect, test } from './support/fixtures';
import { getRow, getRows, selectMenuAction } from './support/inbox';
import { openReports } from './support/reports';
import { openConversation, sendText } from './support/thread';

test('a rating reaches Reports, the thread and the contact', async ({
  page,
  app,
  otherApp,
  company,
  customer,
}) => {
  await customer.startConversation('Are you open today?', company.agent);
  await app.signIn(company.supervisor);
  await openReports(page);
  await expect(page.getByLabel('Customer rating, —, No ratings')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open, 1' })).toBeVisible();

  await otherApp.signIn(company.agent);
  await openConversation(otherApp.page, customer.name);
  await sendText(otherApp.page, 'Yes, until 18:00');
  await otherApp.page.getByRole('button', { name: 'Resolve', exact: true }).click();
  await customer.chooseOption(await customer.waitForMessage('How did we do?'), '⭐⭐⭐⭐ Good');

  await expect(page.getByLabel('Customer rating, 4.0, 1 rating')).toBeVisible();
  await expect(page.getByRole('img', { name: '5 stars: 0, 4 stars: 1' })).toBeVisible();
  await expect(page.getByLabel(/^First response, .+, Average of 1$/)).toBeVisible();

  await page.getByRole('button', { name: 'Resolved today, 1' }).click();
  await openConversation(page, customer.name);
  await expect(page.getByText('Rated 4 out of 5')).toBeVisible();
  await selectMenuAction(page, 'Open contact');
  await expect(page.getByRole('button', { name: /4 out of 5.*Bea Novak/ })).toBeVisible();
});

test('the live panel follows the queues and opens the filtered Inbox', async ({
  page,
  app,
  company,
  customer,
}) => {
  const queue = await company.createQueue('Billing');
  const connection = await company.createConnection('whatsapp_official', 'Billing line', queue);
  await app.signIn(company.supervisor);
  await openReports(page);
  await expect(page.getByText('Nobody is waiting in any queue')).toBeVisible();

  await customer.sendMessage('Hello');
  await company.createCustomer('Tom Becker', connection).sendMessage('About my invoice');

  await expect(page.getByRole('button', { name: 'Waiting, 2' })).toBeVisible();
  await page.getByRole('button', { name: 'Billing, 1 waiting, longest wait 1m' }).click();
  await expect(getRow(page, 'Tom Becker')).toBeVisible();
  await expect(getRows(page)).toHaveCount(1);
});

test('Reports shows its last values after an offline restart', async ({
  page,
  app,
  company,
  customer,
}) => {
  await customer.sendMessage('Hello');
  await app.signIn(company.supervisor);
  await openReports(page);
  await app.waitUntilStored('rating_distribution');
  await app.waitForPrefetch();

  await app.goOffline();
  await app.launch();
  await openReports(page);

  await expect(page.getByText(/^As of /)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Opened per day\. .+: 1$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Reception, 1 waiting/ })).toBeDisabled();
});
