import { createAgenda, getAppointmentBlock, openAgenda } from './support/agenda';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page, company, customer }) => {
  const agenda = await createAgenda(company, customer);
  const { date } = await agenda.bookAppointment({ dayOffset: 2 });
  const params = { path: { conversation_id: agenda.conversation.id } };
  await company.agent.api.POST('/conversations/{conversation_id}/resolve', { params, body: {} });
  await app.signIn(company.agent);
  await openAgenda(page, date);
  await getAppointmentBlock(page, 'Pending').click();
  await page.getByRole('button', { name: 'Ask to confirm' }).click();
  await page.getByRole('button', { name: 'Send now' }).click();
});

test('the customer’s Confirm confirms the appointment and reopens nothing', async ({
  page,
  customer,
}) => {
  await customer.chooseOption(await customer.waitForMessage('Dr. Okafor'), 'Confirm');

  await expect(getAppointmentBlock(page, 'Confirmed')).toBeVisible();
  expect((await customer.getConversation()).status).toBe('resolved');
});

test('the customer’s Reschedule brings the conversation to the queue', async ({
  page,
  customer,
}) => {
  await customer.chooseOption(await customer.waitForMessage('Dr. Okafor'), 'Reschedule');

  await getAppointmentBlock(page, 'Pending').click();
  await expect(page.getByText('The customer asked for another time.')).toBeVisible();
  expect((await customer.getConversation()).status).toBe('waiting');
});
