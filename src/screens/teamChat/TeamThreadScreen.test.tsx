import { act, screen, waitFor } from '@testing-library/react-native';

import { TeamThreadScreen } from './TeamThreadScreen';
import {
  confirmDeletion,
  findBubble,
  pressButton,
  sendText,
} from '../../../test/conversationScreen';
import { buildQueue, buildUser, QUEUE_ID, USER_ID } from '../../../test/factories';
import type { FakeServer } from '../../../test/fakeServer/createFakeServer';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { listRequestBodies } from '../../../test/fakeServer/requests';
import { createTeamChatServer } from '../../../test/fakeServer/teamChatRoutes';
import { renderSignedIn } from '../../../test/render';
import { BEN, buildTeamChannel } from '../../../test/teamChatFactories';
import { buildDirectKey, buildQueueKey, GENERAL_KEY } from '../../api/teamChat';

const SEND_REQUEST = /^POST \/team-channels/;

function renderThread(server: FakeServer, channelKey = GENERAL_KEY) {
  return renderSignedIn(<TeamThreadScreen route={{ params: { channelKey } }} />, server);
}

async function renderRefusedMessage() {
  const server = createTeamChatServer();
  await renderThread(server);
  await findBubble(/Hello/);
  server.failNextRequest(SEND_REQUEST, buildErrorResponse(409, 'team_channel_closed'));
  await sendText('Anyone?');
  await screen.findByText('Not sent: This chat has been archived.');
  return server;
}

test('marks the loaded messages as read and keeps the unread divider', async () => {
  const unread = { read_sequence_number: 0, unread_sequence_numbers: [1] };
  const server = createTeamChatServer([buildTeamChannel({}, unread)]);
  await renderThread(server);

  await waitFor(() =>
    expect(listRequestBodies(server, /read-mark$/)).toEqual([{ sequence_number: 1 }]),
  );
  expect(screen.getByText('1 unread message')).toBeOnTheScreen();
});

test('mentions only members of the channel', async () => {
  const outsider = buildUser({ name: 'Cleo Diaz', queue_ids: [] });
  const server = createTeamChatServer([], { colleagues: [BEN, outsider] });
  await renderThread(server, buildQueueKey(QUEUE_ID));
  await screen.findByText('No messages yet');

  await sendText('@ben and @Cleo');

  await waitFor(() =>
    expect(listRequestBodies(server, SEND_REQUEST)).toMatchObject([{ mention_ids: [BEN.id] }]),
  );
});

test('sends a refused message after Retry', async () => {
  const server = await renderRefusedMessage();

  await pressButton('Retry');

  await findBubble(/^You: Anyone\?, [\d:]+$/);
  expect(listRequestBodies(server, SEND_REQUEST)).toMatchObject([{ body: 'Anyone?' }]);
});

test('removes a refused message after Delete is confirmed', async () => {
  await renderRefusedMessage();

  await pressButton('Delete');
  await confirmDeletion();

  await waitFor(() => expect(screen.queryByLabelText(/Anyone/)).not.toBeOnTheScreen());
});

test('replaces the text of an erased forward', async () => {
  const channel = buildTeamChannel({ body: 'My card number' });
  const server = createTeamChatServer([channel]);
  await renderThread(server);
  await findBubble(/My card number/);
  const data = { ...channel.last_message, version: 2, body: null, is_erased: true };

  await act(async () => server.publishEvent({ type: 'team.message', data }));

  await screen.findByText('This forwarded message was deleted');
  expect(screen.queryByText(/My card number/)).toBeNull();
});

test('shows the history with a disabled colleague without a composer', async () => {
  const channelKey = buildDirectKey(USER_ID, BEN.id);
  const colleagues = [{ ...BEN, active: false }];
  const channel = buildTeamChannel({ channel_key: channelKey });
  await renderThread(createTeamChatServer([channel], { colleagues }), channelKey);

  expect(await findBubble(/^Ben Cole: Hello/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('explains that the channel of another queue is unavailable', async () => {
  await renderThread(createTeamChatServer(), buildQueueKey(buildQueue().id));

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
