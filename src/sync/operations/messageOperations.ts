import { type ConversationPayload, getConversationPartition } from './conversationOperations';
import { defineOperation } from './defineOperation';
import { unwrapResponse } from '../../api/client';
import { getConversationParams } from '../../api/conversations';
import type { Media } from '../../api/media';
import { getMessageParams, type MessagePreview } from '../../api/messages';
import type { Schemas } from '../../api/types';

type SendPayload = ConversationPayload<Schemas['MessageCreate']> & {
  /** Shown as the quote until the server has stored the message. */
  replyTo?: MessagePreview;
  /** Uploaded first, unless the server already has it. It supplies `body.media_id`. */
  media?: Media;
  /** Shown as the template until the server has stored the message. */
  template?: Schemas['FilledTemplate'];
};

type MessageTarget = { conversationId: string; messageId: string };

type EditPayload = MessageTarget & {
  body: Schemas['MessageEdit'];
  /** The expected value of is_edit_local, shown until the server has stored the edit. */
  isLocal?: boolean;
};

export const messageOperations = {
  sendMessage: defineOperation<SendPayload>({
    actionLabel: 'send the message',
    getPartition: getConversationPartition,
    getTypedText: ({ body }) => body.body ?? '',
    // The user has now seen who took the conversation and replies all the same.
    prepareRetry: (payload) => ({ ...payload, body: { ...payload.body, is_claim: false } }),
    getMedia: ({ media }) => media,
    send: async (client, { conversationId, body, media }, uploadMedia) => {
      const params = getConversationParams(conversationId);
      const result = await client.POST('/conversations/{conversation_id}/messages', {
        params,
        body: media ? { ...body, media_id: (await uploadMedia(media)).id } : body,
      });
      // A claim changes the conversation too, which only a catch-up returns.
      if (!body.is_claim) return [{ type: 'message.new', data: unwrapResponse(result) }];
    },
  }),

  editMessage: defineOperation<EditPayload>({
    actionLabel: 'edit the message',
    getPartition: getConversationPartition,
    getTypedText: ({ body }) => body.body,
    send: async (client, { messageId, body }) => {
      const params = getMessageParams(messageId);
      const result = await client.PATCH('/messages/{message_id}', { params, body });
      return [{ type: 'message.updated', data: unwrapResponse(result) }];
    },
  }),

  reactToMessage: defineOperation<MessageTarget & { body: Schemas['ReactionUpdate'] }>({
    actionLabel: 'react to the message',
    getPartition: getConversationPartition,
    send: async (client, { messageId, body }) => {
      const params = getMessageParams(messageId);
      const result = await client.PUT('/messages/{message_id}/reaction', { params, body });
      return [{ type: 'message.updated', data: unwrapResponse(result) }];
    },
  }),

  /** For a message that the server stored and the channel then refused. */
  retryMessage: defineOperation<MessageTarget>({
    actionLabel: 'send the message again',
    getPartition: getConversationPartition,
    send: async (client, { messageId }) => {
      const params = getMessageParams(messageId);
      const result = await client.POST('/messages/{message_id}/retry', { params });
      return [{ type: 'message.updated', data: unwrapResponse(result) }];
    },
  }),

  deleteMessage: defineOperation<MessageTarget>({
    actionLabel: 'delete the message',
    getPartition: getConversationPartition,
    send: async (client, { messageId }) => {
      await client.DELETE('/messages/{message_id}', { params: getMessageParams(messageId) });
    },
  }),
};
