import { type ApiClient, unwrapResponse } from './client';
import type { Schemas } from './types';
import type { DeviceToken, PushMessage } from '../services/PushService';

type NotificationRead = Schemas['NotificationRead'];

/** A push omits null fields, and its photo_url is absolute and needs no session. */
export type AppNotification = Pick<NotificationRead, 'id' | 'kind' | 'title' | 'body'> &
  Partial<NotificationRead>;

export async function registerDevice(client: ApiClient, body: DeviceToken) {
  return unwrapResponse(await client.PUT('/me/device-token', { body }));
}

export async function unregisterDevice(client: ApiClient): Promise<undefined> {
  await client.DELETE('/me/device-token');
}

/** The conversation, connection or team chat channel that the notification is about. */
export function getThreadId(notification: AppNotification): string {
  const { conversation_id, connection_id, channel_key, id } = notification;
  return conversation_id ?? connection_id ?? channel_key ?? id;
}

/** The same tag as in the server's Android pushes. */
export function getNotificationTag(notification: AppNotification): string {
  return `${getThreadId(notification)}/${notification.kind}`;
}

/** Returns undefined for a message that was sent to anyone but userId. */
export function parsePushMessage(
  { title, body, data }: PushMessage,
  userId: string,
): AppNotification | undefined {
  return data.recipient_id === userId ? ({ ...data, title, body } as AppNotification) : undefined;
}

export function buildPushMessage(notification: AppNotification, userId: string): PushMessage {
  const { title, body, ...data } = notification;
  return { title, body, data: { ...data, recipient_id: userId } };
}
