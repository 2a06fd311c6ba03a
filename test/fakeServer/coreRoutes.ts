import type { Company } from '../../src/api/company';
import type { Connection } from '../../src/api/connections';
import type { Conversation } from '../../src/api/conversations';
import type { ConversationEvent, Message } from '../../src/api/messages';
import type { Queue } from '../../src/api/queues';
import type { ChangeEvent } from '../../src/api/sync';
import type { Tag } from '../../src/api/tags';
import type { User } from '../../src/api/users';
import { buildMessage } from '../factories';
import { buildErrorResponse, defineRoute, type Route } from './defineRoute';

export type ServerData = {
  /** The user who signs in. */
  user: User;
  company: Company;
  colleagues: User[];
  queues: Queue[];
  tags: Tag[];
  connections: Connection[];
  conversations: Conversation[];
  messages: Message[];
  conversationEvents: ConversationEvent[];
  changeLog: ChangeEvent[];
};

export function buildPage<Item>(items: Item[]) {
  return { items, next_cursor: null };
}

export function createCoreRoutes(
  data: ServerData,
  publishEvent: (event: ChangeEvent) => void,
): Route[] {
  function updateMessage(id: string, fields: Partial<Message>) {
    const current = data.messages.find((message) => message.id === id);
    if (!current) return buildErrorResponse(404, 'not_found');
    const message = { ...current, ...fields, version: current.version + 1 };
    publishEvent({ type: 'message.updated', data: message });
    return message;
  }

  function findConversation(id: string) {
    const conversation = data.conversations.find((item) => item.id === id);
    return conversation ?? buildErrorResponse(404, 'not_found');
  }

  function updateConversation(id: string, fields: Partial<Conversation>) {
    const current = findConversation(id);
    if (current instanceof Response) return current;
    const conversation = { ...current, ...fields, version: current.version + 1 };
    publishEvent({ type: 'conversation.updated', data: conversation });
    return conversation;
  }

  const countConversations = (status: Conversation['status']) =>
    data.conversations.filter((conversation) => conversation.status === status).length;

  return [
    defineRoute('post', '/auth/login', () => ({
      token: 'token',
      user: data.user,
      company: data.company,
    })),
    defineRoute('post', '/auth/logout', () => undefined),
    defineRoute('put', '/me/device-token', () => ({ has_push_gateway: true })),
    defineRoute('delete', '/me/device-token', () => undefined),
    defineRoute('get', '/company', () => data.company),
    defineRoute('get', '/users', () => buildPage([data.user, ...data.colleagues])),
    defineRoute('get', '/queues', () => buildPage(data.queues)),
    defineRoute('get', '/tags', () => buildPage(data.tags)),
    defineRoute('get', '/connections', () => buildPage(data.connections)),
    defineRoute('put', '/me/availability', ({ body }) => {
      data.user = { ...data.user, ...body };
      publishEvent({ type: 'presence', data: data.user });
      return data.user;
    }),
    defineRoute('get', '/sync', ({ query }) => ({
      items: data.changeLog.slice(Number(query.get('cursor') ?? data.changeLog.length)),
      next_cursor: String(data.changeLog.length),
      has_more: false,
    })),

    defineRoute('get', '/conversations', () => buildPage(data.conversations)),
    defineRoute('get', '/conversations/counts', () => ({
      mine: countConversations('open'),
      queue: countConversations('waiting'),
      all: countConversations('open') + countConversations('waiting'),
      unread: data.conversations.filter(({ unread }) => unread > 0).length,
      has_conversations: data.conversations.length > 0,
    })),
    defineRoute('get', '/conversations/{conversation_id}', ({ id }) => findConversation(id)),
    defineRoute('post', '/conversations/{conversation_id}/assign', ({ id, body }) =>
      updateConversation(id, { assignee_id: body.assignee_id, status: 'open' }),
    ),
    defineRoute('post', '/conversations/{conversation_id}/transfer', ({ id, body }) =>
      updateConversation(id, { ...body, assignee_id: null, status: 'waiting' }),
    ),
    defineRoute('post', '/conversations/{conversation_id}/resolve', ({ id }) =>
      updateConversation(id, { status: 'resolved' }),
    ),
    defineRoute('patch', '/conversations/{conversation_id}/tags', ({ id, body }) =>
      updateConversation(id, { tag_ids: body.added_ids ?? [] }),
    ),
    defineRoute('post', '/conversations/{conversation_id}/read', ({ id }) =>
      updateConversation(id, { unread: 0 }),
    ),
    defineRoute('post', '/conversations/{conversation_id}/unread', ({ id }) =>
      updateConversation(id, { unread: 1 }),
    ),

    defineRoute('get', '/conversations/{conversation_id}/messages', ({ id }) => ({
      ...buildPage(data.messages.filter((message) => message.conversation_id === id).reverse()),
      events: data.conversationEvents.filter((event) => event.conversation_id === id),
      previous_cursor: null,
    })),
    defineRoute('post', '/conversations/{conversation_id}/messages', ({ id, body }) => {
      const message = buildMessage({
        ...(body as Partial<Message>),
        id: body.client_id,
        conversation_id: id,
        direction: body.direction ?? 'out',
        author_id: data.user.id,
        status: 'sent',
      });
      publishEvent({ type: 'message.new', data: message });
      return message;
    }),
    defineRoute('patch', '/messages/{message_id}', ({ id, body }) =>
      updateMessage(id, { body: body.body, edited_at: new Date().toISOString() }),
    ),
    defineRoute('put', '/messages/{message_id}/reaction', ({ id, body: { emoji } }) =>
      updateMessage(id, { reactions: emoji ? [{ emoji, user_id: data.user.id }] : [] }),
    ),
    defineRoute('post', '/messages/{message_id}/retry', ({ id }) =>
      updateMessage(id, { status: 'sent' }),
    ),
  ];
}
