import { longPress } from './support/app';
import { fillFields, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseTile } from './support/media';
import { chooseMessageAction, getBubble } from './support/thread';

test.beforeEach(async ({ page, openNewConversation }) => {
  await openNewConversation('I need a visit');
  await chooseMessageAction(getBubble(page, 'I need a visit'), 'Reply');
  await chooseTile(page, 'Interactive');
  await page.getByRole('radio', { name: 'List' }).click();
  await getButton(page, 'Add row').click();
  await fillFields(page, { Message: 'Which day?', 'Row 1': 'Monday', 'Row 2': 'Friday' });
  await getButton(page, 'Send message').click();
});

test('the customer’s choice from a list shows as a reply', async ({ page, customer }) => {
  await customer.chooseOption(await customer.waitForMessage('Which day?'), 'Friday');

  await expect(getBubble(page, 'Marina Costa: Friday, In reply to You')).toBeVisible();
});

test('a list quotes a message and takes a reaction', async ({ page, customer }) => {
  await expect(getBubble(page, /Which day.*(Sent|Delivered|Read)/)).toBeVisible();

  await longPress(page.getByText('Which day?').last());
  await page.getByRole('button', { name: '👍' }).click();

  await expect
    .poll(customer.listReceivedMessages)
    .toMatchObject([{ reply_to_id: expect.any(String), reactions: { company: '👍' } }]);
});
