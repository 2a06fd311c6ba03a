import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ScheduledScreen } from './ScheduledScreen';
import { buildScheduledMessage } from '../../../test/composeFactories';
import { buildConversation } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { createScheduledRoutes } from '../../../test/fakeServer/scheduledRoutes';
import { renderSignedIn } from '../../../test/render';
import { getConnectionsQuery } from '../../api/connections';

const conversation = buildConversation();

async function renderScheduled(message = buildScheduledMessage(conversation.id)) {
  const server = createFakeServer({ conversations: [conversation], messages: [message] });
  server.addRoutes(createScheduledRoutes(server));
  const { runtime } = await renderSignedIn(<ScheduledScreen />, server);
  await screen.findByText('See you soon');
  await act(() => runtime.queryClient.ensureQueryData(getConnectionsQuery(runtime.client)));
  return { server, message };
}

test.each([
  ['text', 25, 1],
  ['text', 23, 0],
  ['template', 25, 0],
] as const)('a %s due in %i hours has %i window warnings', async (type, delayHours, count) => {
  await renderScheduled({ ...buildScheduledMessage(conversation.id, delayHours), type });

  await waitFor(() => expect(screen.queryAllByText(/The window closes/)).toHaveLength(count));
});

test('adds a message that a colleague schedules', async () => {
  const { server } = await renderScheduled();
  const data = buildScheduledMessage(conversation.id, 2);

  act(() => server.publishEvent({ type: 'message.new', data }));

  expect(await screen.findByText('2 messages to send')).toBeOnTheScreen();
});

test('removes a message once it is sent', async () => {
  const { server, message } = await renderScheduled();
  const data = { ...message, version: 2, status: 'sent' } as const;

  act(() => server.publishEvent({ type: 'message.status', data }));

  expect(await screen.findByText('No scheduled messages')).toBeOnTheScreen();
});

test('removes the messages of a conversation that the user can no longer see', async () => {
  const { server } = await renderScheduled();
  const data = { id: conversation.id, entity_type: 'conversation.updated' } as const;

  act(() => server.publishEvent({ type: 'entity.removed', data }));

  expect(await screen.findByText('No scheduled messages')).toBeOnTheScreen();
});

test('explains a cancellation that came too late', async () => {
  const { server } = await renderScheduled();
  server.failNextRequest(/^DELETE/, buildErrorResponse(409, 'message_not_scheduled'));

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Don’t send' }));

  expect(await screen.findByText(/already been sent/)).toBeOnTheScreen();
});
