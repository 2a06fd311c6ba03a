import { randomUUID } from 'node:crypto';

import { buildPage, type ServerData } from './coreRoutes';
import { createFakeServer } from './createFakeServer';
import { defineRoute } from './defineRoute';
import { GENERAL_KEY, type TeamChannelSummary, type TeamMessage } from '../../src/api/teamChat';
import { buildUser, COMPANY_ID, USER_ID } from '../factories';

export const BEN = buildUser({ name: 'Ben Cole' });

export function buildTeamMessage(fields: Partial<TeamMessage> = {}): TeamMessage {
  return {
    id: randomUUID(),
    version: 1,
    company_id: COMPANY_ID,
    channel_key: GENERAL_KEY,
    sequence_number: 1,
    author_id: BEN.id,
    created_at: new Date().toISOString(),
    body: 'Hello',
    media_url: null,
    media: null,
    mention_ids: [],
    source: null,
    is_erased: false,
    ...fields,
  };
}

/** A channel whose only message has been read. */
export function buildTeamChannel(
  messageFields: Partial<TeamMessage> = {},
  fields: Partial<TeamChannelSummary> = {},
): TeamChannelSummary {
  const message = buildTeamMessage(messageFields);
  return {
    key: message.channel_key,
    queue_name: null,
    last_message: message,
    read_sequence_number: 1,
    unread_sequence_numbers: [],
    mention_sequence_number: 0,
    ...fields,
  };
}

export function createTeamChatServer(
  channels = [buildTeamChannel()],
  seed: Partial<ServerData> = {},
) {
  const server = createFakeServer({ colleagues: [BEN], ...seed });
  const messages = channels.map((channel) => channel.last_message);

  server.addRoutes([
    defineRoute('get', '/team-channels', () => buildPage(channels)),
    defineRoute('get', '/team-channels/{channel_key}/messages', ({ id }) =>
      buildPage(messages.filter((message) => message.channel_key === id)),
    ),
    defineRoute('post', '/team-channels/{channel_key}/messages', ({ id, body }) => {
      const message = buildTeamMessage({
        id: body.client_id,
        channel_key: id,
        sequence_number: messages.length + 1,
        author_id: USER_ID,
        body: body.body ?? null,
      });
      messages.push(message);
      server.publishEvent({ type: 'team.message', data: message });
      return message;
    }),
    defineRoute('put', '/team-channels/{channel_key}/read-mark', ({ id, body }) => ({
      channel_key: id,
      ...body,
    })),
  ]);
  return server;
}
