import { expect, test } from '../support/fixtures';
import { getRow, selectTab } from '../support/inbox';
import {
  getSystemNotification,
  setForeground,
  signInWithNotifications,
} from '../support/notifications';
import { getBubble } from '../support/thread';

test('an inbound text creates a waiting conversation and a push that opens it', async ({
  page,
  app,
  company,
  customer,
}) => {
  await signInWithNotifications(app, company.agent);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await setForeground(page, false);

  await customer.sendMessage('Can I book for Friday?');

  const notification = getSystemNotification(page, customer.name);
  await expect(notification).toContainText('Can I book for Friday?');
  await expect(notification.getByRole('img')).toHaveJSProperty('naturalWidth', 256);

  await setForeground(page, true);
  await notification.click();
  await expect(getBubble(page, 'Can I book for Friday?')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Queue 1' })).toBeVisible();
  await selectTab(page, 'Queue');
  await expect(getRow(page, customer.name)).toContainText(/Waiting.*Can I book for Friday\?/);
  expect(await customer.getConversation()).toMatchObject({
    status: 'waiting',
    queue_id: company.queue.id,
  });
});
