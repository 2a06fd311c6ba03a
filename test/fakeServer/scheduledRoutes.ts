import type { FakeServer } from './createFakeServer';
import { defineRoute, type Route } from './defineRoute';

export function createScheduledRoutes({ data }: FakeServer): Route[] {
  return [
    defineRoute('get', '/scheduled-messages', () => {
      const items = data.messages.flatMap(({ scheduled_for, ...message }) => {
        const conversation = data.conversations.find(({ id }) => id === message.conversation_id);
        return message.status === 'scheduled' && scheduled_for && conversation
          ? { ...message, scheduled_for, conversation }
          : [];
      });
      return { items, next_cursor: null, total_count: items.length };
    }),
  ];
}
