import { longPress } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseMessageAction, getBubble, sendText, swipeRight } from './support/thread';

const QUESTION = 'Is Friday free?';
const QUESTION_NAME = `Marina Costa: ${QUESTION}`;

test.beforeEach(({ openNewConversation }) => openNewConversation(QUESTION));

test('a swipe quotes the message in the reply that the customer receives', async ({
  page,
  customer,
}) => {
  await swipeRight(getBubble(page, QUESTION_NAME));
  await expect(page.getByRole('button', { name: 'Cancel reply' })).toBeVisible();
  await sendText(page, 'Yes, at 14:00');

  const reply = await customer.waitForMessage('Yes, at 14:00');
  const [question] = await customer.listMessages();
  expect(reply.reply_to_id).toBe(question?.id);
});

test('an edit on official WhatsApp stays local and keeps the received text', async ({
  page,
  customer,
}) => {
  await sendText(page, 'At 14:00');
  await chooseMessageAction(getBubble(page, /At 14:00.*(Delivered|Read)$/), 'Edit');
  await expect(page.getByText('Marina Costa won’t see this change')).toBeVisible();
  await sendText(page, 'At 14:30');

  await chooseMessageAction(getBubble(page, 'At 14:30, Edited locally only'), 'See original');

  await expect(page.getByText('At 14:00', { exact: true })).toBeVisible();
  expect(await customer.listReceivedTexts()).toEqual(['At 14:00']);
});

test('a reaction is set, changed in the picker and removed for the customer', async ({
  page,
  customer,
}) => {
  const getReaction = async () => (await customer.listMessages())[0]?.reactions.company;

  await longPress(getBubble(page, QUESTION_NAME));
  await page.getByRole('button', { name: 'React with 👍' }).click();
  await expect.poll(getReaction).toBe('👍');

  await longPress(getBubble(page, QUESTION_NAME));
  await page.getByRole('button', { name: 'More reactions' }).click();
  await page.locator('[tabindex="0"]', { hasText: /^😁$/ }).click();
  await expect.poll(getReaction).toBe('😁');

  await page.getByRole('button', { name: 'Reactions: 😁' }).click();
  await page.getByRole('button', { name: 'Tap to remove' }).click();
  await expect.poll(getReaction).toBeUndefined();
});

test('the customer’s reaction appears live', async ({ page, customer }) => {
  await sendText(page, 'Booked');

  await customer.reactToMessage(await customer.waitForMessage('Booked'), '❤️');

  await expect(page.getByRole('button', { name: 'Reactions: ❤️' })).toBeVisible();
});
