import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { TeamChatScreen } from './TeamChatScreen';
import { buildQueue, buildUser, QUEUE_ID, USER_ID } from '../../../test/factories';
import { createTeamChatServer } from '../../../test/fakeServer/teamChatRoutes';
import { renderSignedIn } from '../../../test/render';
import { buildTeamChannel, buildTeamMessage } from '../../../test/teamChatFactories';
import type { ChangeEvent } from '../../api/sync';
import { buildQueueKey, GENERAL_KEY, type TeamMessage } from '../../api/teamChat';

async function renderList(server = createTeamChatServer()) {
  await renderSignedIn(<TeamChatScreen />, server);
  await screen.findByText('General');
  const publishEvent = (event: ChangeEvent) => act(async () => server.publishEvent(event));
  const publishMessage = (data: TeamMessage) => publishEvent({ type: 'team.message', data });
  return { publishEvent, publishMessage };
}

test('lists only the queue channels that an agent belongs to', async () => {
  const queues = [buildQueue({ id: QUEUE_ID }), buildQueue({ name: 'Billing' })];
  await renderList(createTeamChatServer([], { queues }));

  expect(screen.getByText('Reception')).toBeOnTheScreen();
  expect(screen.queryByText('Billing')).toBeNull();
});

test('counts a repeated event once', async () => {
  const { publishMessage } = await renderList();
  const message = buildTeamMessage({ sequence_number: 2 });

  await publishMessage(message);
  await publishMessage(message);
  await publishMessage(buildTeamMessage({ sequence_number: 3, body: 'Third' }));

  await screen.findByText('Ben: Third');
  expect(screen.getByLabelText('2 unread')).toBeOnTheScreen();
});

test('keeps the newest preview when events arrive out of order', async () => {
  const { publishMessage } = await renderList();

  await publishMessage(buildTeamMessage({ sequence_number: 3, body: 'Third' }));
  await publishMessage(buildTeamMessage({ sequence_number: 2, body: 'Second' }));

  await screen.findByLabelText('2 unread');
  expect(screen.getByText('Ben: Third')).toBeOnTheScreen();
});

test('clears a mention that was read on another phone', async () => {
  const { publishEvent, publishMessage } = await renderList();
  await publishMessage(buildTeamMessage({ sequence_number: 2, mention_ids: [USER_ID] }));
  await screen.findByLabelText('Mentions you');

  await publishEvent({ type: 'team.read', data: { channel_key: GENERAL_KEY, sequence_number: 2 } });

  await waitFor(() => expect(screen.queryByLabelText('Mentions you')).not.toBeOnTheScreen());
});

test('finds a person whatever the case, accents and leading @', async () => {
  await renderList(createTeamChatServer([], { colleagues: [buildUser({ name: 'João Lima' })] }));

  await fireEventAsync.changeText(screen.getByRole('searchbox'), ' @JOAO ');

  expect(screen.getByText('João Lima')).toBeOnTheScreen();
  expect(screen.queryByText('General')).toBeNull();
});

test('lists the channel of a deleted queue as archived', async () => {
  const channelKey = buildQueueKey(buildQueue().id);
  const channel = buildTeamChannel({ channel_key: channelKey }, { queue_name: 'Recalls' });
  const user = buildUser({ id: USER_ID, role: 'supervisor' });
  await renderList(createTeamChatServer([channel], { user }));

  expect(screen.getByText('Archived')).toBeOnTheScreen();
  expect(screen.getByText('Recalls')).toBeOnTheScreen();
});
