import { act } from '@testing-library/react-native';

import { buildConversation, USER_ID } from './factories';
import { createFakePhone } from './fakePhone';
import { createFakeServer, type FakeServer } from './fakeServer/createFakeServer';
import { buildPushMessage } from '../src/api/notifications';
import type { Schemas } from '../src/api/types';

export const BANNER_LABEL = 'Notification, Marina Costa: Are you open?';

export const conversation = buildConversation({ assignee_id: USER_ID, status: 'open', unread: 0 });
export const notification: Schemas['NotificationRead'] = {
  id: 'notification-1',
  kind: 'message',
  title: 'Marina Costa',
  body: 'Are you open?',
  person_name: 'Marina Costa',
  photo_url: null,
  channel: 'whatsapp_official',
  conversation_id: conversation.id,
  message_id: null,
  connection_id: null,
  channel_key: null,
};
export const pushMessage = buildPushMessage(notification, USER_ID);

export function createDevices({ unread = 0 } = {}) {
  const server = createFakeServer({ conversations: [{ ...conversation, unread }] });
  return { server, phone: createFakePhone(server) };
}

export function emitNotification(server: FakeServer) {
  return act(async () => server.socket.emitFrame({ type: 'notification.new', data: notification }));
}
