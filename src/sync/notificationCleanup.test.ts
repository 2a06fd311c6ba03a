import { USER_ID } from '../../test/factories';
import { createFakePhone } from '../../test/fakePhone';
import { createTeamChatServer } from '../../test/fakeServer/teamChatRoutes';
import { conversation, notification } from '../../test/notifications';
import { buildTeamChannel } from '../../test/teamChatFactories';
import { type AppNotification, buildPushMessage } from '../api/notifications';
import type { ChangeEvent } from '../api/sync';
import { getTeamChannelsQuery } from '../api/teamChat';

const channel = buildTeamChannel({}, { read_sequence_number: 0, unread_sequence_numbers: [2, 1] });
const teamFields = {
  kind: 'team_message',
  conversation_id: null,
  channel_key: channel.key,
} as const;

/** Returns whether a delivered notification is still on the phone after the event. */
async function isKeptAfterEvent(fields: Partial<AppNotification>, event: ChangeEvent) {
  const server = createTeamChatServer([channel], { conversations: [conversation] });
  const phone = createFakePhone(server);
  const { runtime } = await phone.launchSignedIn();
  void runtime.queryClient.prefetchQuery(getTeamChannelsQuery(runtime.client));
  await jest.advanceTimersByTimeAsync(100);
  phone.push.state.delivered = [buildPushMessage({ ...notification, ...fields }, USER_ID)];

  server.publishEvent(event);
  await jest.advanceTimersByTimeAsync(100);

  return phone.push.state.delivered.length > 0;
}

test.each([
  { kind: 'message', unread: 0, expected: false },
  { kind: 'message', unread: 1, expected: true },
  { kind: 'mention', unread: 0, expected: true },
] as const)(
  'a $kind notification is kept when its conversation has $unread unread: $expected',
  async ({ kind, unread, expected }) => {
    const data = { ...conversation, version: conversation.version + 1, unread };

    expect(await isKeptAfterEvent({ kind }, { type: 'conversation.updated', data })).toBe(expected);
  },
);

test.each([
  { sequence_number: 2, expected: false },
  { sequence_number: 1, expected: true },
])(
  'a team chat notification is kept when $sequence_number of 2 messages are read: $expected',
  async ({ sequence_number, expected }) => {
    const data = { channel_key: channel.key, sequence_number };

    expect(await isKeptAfterEvent(teamFields, { type: 'team.read', data })).toBe(expected);
  },
);

test('losing access to a conversation removes its notifications', async () => {
  const data = { entity_type: 'conversation.updated', id: conversation.id } as const;

  expect(await isKeptAfterEvent({ kind: 'mention' }, { type: 'entity.removed', data })).toBe(false);
});
