import { defineOperation } from './defineOperation';
import { unwrapResponse } from '../../api/client';
import type { Media } from '../../api/media';
import type { Schemas } from '../../api/types';

type SendPayload = {
  channelKey: string;
  body: Schemas['TeamMessageCreate'];
  /** Uploaded first, unless the server already has it. It supplies `body.media_id`. */
  media?: Media;
  /** Shown as the origin of a forward until the server has stored the message. */
  source?: Schemas['ForwardSource'];
};

export const teamChatOperations = {
  sendTeamMessage: defineOperation<SendPayload>({
    actionLabel: 'send the team message',
    getPartition: ({ channelKey }) => channelKey,
    getTypedText: ({ body }) => body.body ?? '',
    getMedia: ({ media }) => media,
    send: async (client, { channelKey, body, media }, uploadMedia) => {
      const result = await client.POST('/team-channels/{channel_key}/messages', {
        params: { path: { channel_key: channelKey } },
        body: media ? { ...body, media_id: (await uploadMedia(media)).id } : body,
      });
      return [{ type: 'team.message', data: unwrapResponse(result) }];
    },
  }),

  markTeamChannelRead: defineOperation<{ channelKey: string; sequenceNumber: number }>({
    actionLabel: 'mark the chat as read',
    isSilent: true,
    getPartition: ({ channelKey }) => channelKey,
    send: async (client, { channelKey, sequenceNumber }) => {
      const result = await client.PUT('/team-channels/{channel_key}/read-mark', {
        params: { path: { channel_key: channelKey } },
        body: { sequence_number: sequenceNumber },
      });
      return [{ type: 'team.read', data: unwrapResponse(result) }];
    },
  }),
};
