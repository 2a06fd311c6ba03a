import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { urls } from './support/servers';

test('shows a reply on the simulator page and sends a reaction to it', async ({
  page,
  company,
  customer,
}) => {
  const { api } = company.agent;
  const conversation = await customer.startConversation('Are you open?', company.agent);
  const params = { path: { conversation_id: conversation.id } };
  await page.goto(urls.simulator);
  await page.getByLabel('Connection').selectOption(company.connection.id);

  await api.POST('/conversations/{conversation_id}/messages', {
    params,
    body: { client_id: randomUUID(), body: 'Until six' },
  });
  await page
    .getByRole('article')
    .filter({ hasText: 'Until six' })
    .getByRole('button', { name: '👍' })
    .click();

  await expect
    .poll(
      async () =>
        (await api.GET('/conversations/{conversation_id}/messages', { params })).data?.items[0],
    )
    .toMatchObject({ status: 'read', reactions: [{ emoji: '👍', user_id: null }] });
});

test('starts a conversation as a new customer on the simulator page', async ({ page, company }) => {
  await page.goto(urls.simulator);
  await page.getByLabel('Connection').selectOption(company.connection.id);
  await expect(page.getByText('Nobody has written here yet.')).toBeVisible();

  await page.getByLabel('New customer’s name').fill('Iris Moreno');
  await page.getByRole('button', { name: 'Add' }).click();
  await page.getByLabel('Message').fill('Hello!');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('log')).toContainText('Hello!');
  const params = { query: { tab: 'queue' } } as const;
  await expect
    .poll(async () => (await company.agent.api.GET('/conversations', { params })).data?.items)
    .toMatchObject([{ contact: { name: 'Iris Moreno' } }]);
});
