import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ConversationHeader } from './ConversationHeader';
import {
  buildConnection,
  buildConversation,
  buildQueue,
  buildUser,
  QUEUE_ID,
} from '../../../test/factories';
import type { ServerData } from '../../../test/fakeServer/coreRoutes';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { renderSignedIn } from '../../../test/render';
import type { Conversation } from '../../api/conversations';

const colleague = buildUser({ name: 'Ben Cole' });

async function renderHeader(fields: Partial<Conversation> = {}, seed: Partial<ServerData> = {}) {
  const conversation = buildConversation(fields);
  const server = createFakeServer({
    conversations: [conversation],
    colleagues: [colleague],
    queues: [buildQueue({ id: QUEUE_ID }), buildQueue({ name: 'Billing' })],
    ...seed,
  });
  await renderSignedIn(<ConversationHeader conversation={conversation} />, server);
  await screen.findByText('Reception');
  return (action: string) => server.requests.find(({ line }) => line.endsWith(action))?.body;
}

async function selectMenuAction(name: string) {
  await userEvent.press(screen.getByRole('button', { name: 'Conversation actions' }));
  await userEvent.press(await screen.findByRole('button', { name }));
}

test.each([
  [22.5, /^1h 2\dm left$/],
  [24, 'Window closed'],
])('%d hours after the customer wrote, shows %s', async (hourCount, expected) => {
  const sentAt = new Date(Date.now() - hourCount * 3_600_000 - 1).toISOString();
  await renderHeader({ last_customer_message_at: sentAt });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('shows no countdown on a connection without a reply window', async () => {
  const capabilities = { ...buildConnection().capabilities, reply_window_hours: null };
  await renderHeader({}, { connections: [buildConnection({ capabilities })] });

  expect(screen.queryByLabelText(/Reply window/)).toBeNull();
});

test('resolves up to the last seen message', async () => {
  const getRequestBody = await renderHeader({ last_sequence_number: 7 });

  await userEvent.press(screen.getByRole('button', { name: 'Resolve' }));

  const expected = { last_seen_sequence_number: 7, request_rating: true, require_unclaimed: true };
  await waitFor(() => expect(getRequestBody('/resolve')).toEqual(expected));
});

test('resolves without a rating request if chosen', async () => {
  const getRequestBody = await renderHeader();

  await selectMenuAction('Resolve without rating request');

  await waitFor(() => expect(getRequestBody('/resolve')).toMatchObject({ request_rating: false }));
});

test('names an assignee in full when a colleague shares the first name', async () => {
  const colleagues = [colleague, buildUser({ name: 'Ben Ward' })];

  await renderHeader({ assignee_id: colleague.id }, { colleagues });

  expect(await screen.findByRole('button', { name: 'Assignee, Ben Cole' })).toBeOnTheScreen();
});

test('assigns a waiting conversation only if nobody has claimed it', async () => {
  const getRequestBody = await renderHeader({ status: 'waiting', assignee_id: null });

  await userEvent.press(screen.getByRole('button', { name: 'Assignee, Unassigned' }));
  await userEvent.press(await screen.findByRole('radio', { name: /Ben Cole/ }));

  const expected = { assignee_id: colleague.id, is_claim: true };
  await waitFor(() => expect(getRequestBody('/assign')).toEqual(expected));
  expect(screen.getByRole('button', { name: 'Resolve' })).toBeOnTheScreen();
});

test('does not let an agent hand over a colleague’s conversation', async () => {
  await renderHeader({ assignee_id: colleague.id });
  expect(await screen.findByRole('button', { name: 'Assignee, Ben' })).toBeDisabled();

  await userEvent.press(screen.getByRole('button', { name: 'Conversation actions' }));

  expect(
    screen.getAllByRole('button', { name: /Needs a supervisor/, disabled: true }),
  ).toHaveLength(3);
});

test('goes back after a transfer out of the agent’s queues', async () => {
  await renderHeader();

  await selectMenuAction('Transfer queue');
  await userEvent.press(await screen.findByRole('radio', { name: /Billing/ }));

  expect(await screen.findByText('Transferred to Billing')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resolve' })).toBeNull();
});
