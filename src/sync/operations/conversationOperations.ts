import { defineOperation } from './defineOperation';
import { getConversationParams } from '../../api/conversations';
import { hasErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';

export type ConversationPayload<Body> = { conversationId: string; body: Body };

/** All writes to one conversation share a partition, named by its id. */
export function getConversationPartition(payload: { conversationId: string }): string {
  return payload.conversationId;
}

function buildRequest<Body>({ conversationId, body }: ConversationPayload<Body>) {
  return { params: getConversationParams(conversationId), body };
}

export const conversationOperations = {
  assignConversation: defineOperation<ConversationPayload<Schemas['AssignRequest']>>({
    actionLabel: 'assign the conversation',
    getPartition: getConversationPartition,
    send: async (client, payload) => {
      await client.POST('/conversations/{conversation_id}/assign', buildRequest(payload));
    },
  }),

  transferConversation: defineOperation<ConversationPayload<Schemas['TransferRequest']>>({
    actionLabel: 'transfer the conversation',
    getPartition: getConversationPartition,
    waitsForFailedItems: true,
    send: async (client, payload) => {
      await client.POST('/conversations/{conversation_id}/transfer', buildRequest(payload));
    },
  }),

  resolveConversation: defineOperation<ConversationPayload<Schemas['ResolveRequest']>>({
    actionLabel: 'resolve the conversation',
    getPartition: getConversationPartition,
    waitsForFailedItems: true,
    send: async (client, payload) => {
      await client.POST('/conversations/{conversation_id}/resolve', buildRequest(payload));
    },
  }),

  updateTags: defineOperation<ConversationPayload<Schemas['TagsUpdate']>>({
    actionLabel: 'change the tags',
    getPartition: getConversationPartition,
    send: async (client, payload) => {
      try {
        await client.PATCH('/conversations/{conversation_id}/tags', buildRequest(payload));
      } catch (error) {
        // Deleting a tag detaches it, so a removal has nothing left to do.
        const isRemoval = !payload.body.added_ids?.length;
        if (!(isRemoval && hasErrorCode(error, 'not_found'))) throw error;
      }
    },
  }),

  markRead: defineOperation<ConversationPayload<Schemas['ReadRequest']>>({
    actionLabel: 'mark the conversation as read',
    getPartition: getConversationPartition,
    isSilent: true,
    send: async (client, payload) => {
      await client.POST('/conversations/{conversation_id}/read', buildRequest(payload));
    },
  }),

  markUnread: defineOperation<{ conversationId: string }>({
    actionLabel: 'mark the conversation as unread',
    getPartition: getConversationPartition,
    send: async (client, { conversationId }) => {
      const params = getConversationParams(conversationId);
      await client.POST('/conversations/{conversation_id}/unread', { params });
    },
  }),
};
