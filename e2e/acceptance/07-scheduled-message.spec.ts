import { addMinutes } from 'date-fns';

import { unwrapResponse } from '../../src/api/client';
import { getScheduleButton, pickSendTime } from '../support/compose';
import { getButton, openMoreCard } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getComposerInput, openConversation } from '../support/thread';

test('a message scheduled 5 minutes ahead is listed and can be cancelled', async ({
  page,
  app,
  company,
  customer,
}) => {
  const conversation = await customer.startConversation('Hello', company.agent);
  await app.signIn(company.agent);
  await openConversation(page, customer.name);
  await getComposerInput(page).fill('See you soon');
  await getButton(page, 'Send later').click();
  await getButton(page, 'Pick a date and time').click();
  await pickSendTime(page, company.agent, addMinutes(new Date(), 5));
  await getScheduleButton(page).click();
  await getButton(page, 'Back').click();
  await openMoreCard(page, 'Scheduled');
  await expect(page.getByRole('button', { name: /Marina Costa.*See you soon/ })).toBeVisible();

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Don’t send').click();

  await expect(page.getByText('No scheduled messages')).toBeVisible();
  const params = { path: { conversation_id: conversation.id } };
  const thread = await company.agent.api.GET('/conversations/{conversation_id}/messages', {
    params,
  });
  expect(unwrapResponse(thread).items.map((message) => message.body)).toEqual(['Hello']);
  expect(await customer.listReceivedTexts()).toEqual([]);
});
