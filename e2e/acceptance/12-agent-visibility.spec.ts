import { expect, test } from '../support/fixtures';
import { getRows, searchInbox, selectTab } from '../support/inbox';

test('an agent sees nothing of another queue, even through search', async ({
  page,
  app,
  company,
  customer,
}) => {
  const billing = await company.createQueue('Billing');
  const connection = await company.createConnection('whatsapp_official', 'Billing line', billing);
  const billingCustomer = company.createCustomer('Jonas Weber', connection);
  await billingCustomer.sendMessage('My invoice is wrong');
  await customer.sendMessage('Can I get an invoice?');
  expect(await billingCustomer.getConversation()).toMatchObject({ queue_id: billing.id });
  await app.signIn(company.agent);

  await selectTab(page, 'Queue');
  await expect(getRows(page)).toHaveText([/Marina Costa/]);
  await expect(page.getByRole('tab', { name: 'Queue 1' })).toBeVisible();

  await searchInbox(page, 'invoice');
  await expect(getRows(page)).toHaveText([/Marina Costa/]);

  for (const searchText of ['Jonas', billingCustomer.id, 'wrong']) {
    await searchInbox(page, searchText);
    await expect(page.getByText(`matches “${searchText}”`)).toBeVisible();
  }
});
