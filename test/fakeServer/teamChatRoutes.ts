import { buildPage, type ServerData } from './coreRoutes';
import { createFakeServer } from './createFakeServer';
import { defineRoute } from './defineRoute';
import { USER_ID } from '../factories';
import { BEN, buildTeamChannel, buildTeamMessage } from '../teamChatFactories';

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
