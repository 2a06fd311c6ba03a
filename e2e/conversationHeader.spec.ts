import { expect, test } from './support/fixtures';
import { getRow, selectMenuAction } from './support/inbox';

test.beforeEach(async ({ page, app, company, customer }) => {
  await customer.startConversation('Hello', company.agent);
  await app.signIn(company.agent);
  await getRow(page, customer.name).click();
});

test('tags and resolves a conversation', async ({ page, company, customer }) => {
  const { data: tag } = await company.admin.api.POST('/tags', {
    body: { name: 'VIP', color: '#ea7a17' },
  });

  await selectMenuAction(page, 'Tags');
  await page.getByRole('checkbox', { name: 'VIP' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Resolve', exact: true }).click();

  await expect
    .poll(customer.getConversation)
    .toMatchObject({ status: 'resolved', tag_ids: [tag?.id] });
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
});

test('marks a conversation unread and returns to the inbox', async ({ page, customer }) => {
  await expect.poll(customer.getConversation).toMatchObject({ unread: 0 });

  await selectMenuAction(page, 'Mark unread');

  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  await expect.poll(customer.getConversation).toMatchObject({ unread: 1 });
});

test('assigns a conversation to a colleague', async ({ page, company, customer }) => {
  await page.getByRole('button', { name: 'Assignee, Bea' }).click();
  await page.getByRole('radio', { name: 'Cleo Diaz' }).click();

  await expect(page.getByRole('button', { name: 'Assignee, Cleo' })).toBeDisabled();
  await expect.poll(customer.getConversation).toMatchObject({ assignee_id: company.colleague.id });
});

test('forwards a conversation out of the agent’s queues with a note', async ({
  page,
  company,
  customer,
}) => {
  const billing = await company.createQueue('Billing');

  await selectMenuAction(page, 'Forward conversation');
  await page.getByLabel('Note (optional)').fill('Charged twice');
  await page.getByRole('radio', { name: 'Queue', exact: true }).click();
  await page.getByRole('radio', { name: 'Billing' }).click();
  await page.getByRole('button', { name: 'Forward', exact: true }).click();

  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expect.poll(customer.getConversation).toMatchObject({
    status: 'waiting',
    queue_id: billing.id,
    last_message: { direction: 'note', body: 'Charged twice' },
  });
  expect(await customer.listReceivedTexts()).toEqual([]);
});
