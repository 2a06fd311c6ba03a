import { expect, test } from '../support/fixtures';
import { getRow, selectTab } from '../support/inbox';

test('an inbound text creates a waiting conversation', async ({ page, app, company, customer }) => {
  await app.signIn(company.agent);
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await customer.sendMessage('Can I book for Friday?');

  await expect(page.getByRole('tab', { name: 'Queue 1' })).toBeVisible();
  await selectTab(page, 'Queue');
  await expect(getRow(page, customer.name)).toContainText(/Waiting.*Can I book for Friday\?/);
  expect(await customer.getConversation()).toMatchObject({
    status: 'waiting',
    queue_id: company.queue.id,
  });
});
