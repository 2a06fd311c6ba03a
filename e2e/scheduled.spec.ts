import { addDays, startOfMinute } from 'date-fns';

import {
  getScheduleButton,
  listScheduledMessages,
  pickSendTime,
  scheduleMessage,
} from './support/compose';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { attachFiles, buildPhoto } from './support/media';
import { chooseMessageAction, getBubble, getComposerInput } from './support/thread';

test.beforeEach(({ openNewConversation }) => openNewConversation('Hello'));

test('a photo is scheduled with its caption', async ({ page, company }) => {
  await attachFiles(page, 'Gallery', buildPhoto());
  await expect(getButton(page, 'Remove Photo')).toBeVisible();
  await getComposerInput(page).fill('Your scan');
  await expect(getButton(page, 'Send')).toBeEnabled();

  await getButton(page, 'Send later').click();
  await getScheduleButton(page).click();

  await expect
    .poll(() => listScheduledMessages(company.agent))
    .toMatchObject([{ type: 'image', body: 'Your scan' }]);
});

test('tapping a scheduled bubble edits its time', async ({ page, company, customer }) => {
  const sendTime = startOfMinute(addDays(new Date(), 3));
  await scheduleMessage(company.agent, (await customer.getConversation()).id, 'See you soon');

  await getBubble(page, 'See you soon').click();
  await pickSendTime(page, company.agent, sendTime);
  await expect(page.getByText('The window closes first.')).toBeVisible();
  await getScheduleButton(page).click();

  await expect(getScheduleButton(page)).toBeHidden();
  const messages = await listScheduledMessages(company.agent);
  expect(messages.map((message) => new Date(message.scheduled_for))).toEqual([sendTime]);
});

test('a scheduled message is cancelled from its menu', async ({ page, company, customer }) => {
  await scheduleMessage(company.agent, (await customer.getConversation()).id, 'See you soon');

  await chooseMessageAction(getBubble(page, 'See you soon'), 'Edit time');
  await getButton(page, 'Cancel message').click();
  await getButton(page, 'Don’t send').click();

  await expect.poll(() => listScheduledMessages(company.agent)).toEqual([]);
  await expect(getBubble(page, 'See you soon')).toBeHidden();
});
