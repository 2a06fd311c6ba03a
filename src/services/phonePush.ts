import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PushMessage, PushService } from './PushService';

// The server names this channel in each Android push.
const CHANNEL_ID = 'messages';

export const phonePush: PushService = {
  async hasPermission() {
    const channel = await createChannel();
    const { granted } = await Notifications.getPermissionsAsync();
    return granted && channel?.importance !== Notifications.AndroidImportance.NONE;
  },

  async requestPermission() {
    // Android shows no prompt before a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  register(listener) {
    let isSubscribed = true;
    function reportToken({ type, data }: Notifications.DevicePushToken): void {
      if (!isSubscribed) return;
      listener({ token: String(data), platform: type === 'ios' ? 'ios' : 'android' });
    }
    // This rejects offline and in a build without push credentials.
    Notifications.getDevicePushTokenAsync().then(reportToken, () => undefined);
    const subscription = Notifications.addPushTokenListener(reportToken);
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  // Without a notification handler, expo-notifications presents nothing in the foreground.
  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(convertNotification(notification)),
    );
    return () => subscription.remove();
  },

  onTap(listener) {
    function reportResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(convertNotification(response.notification));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    reportResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  async presentNotification(tag, message) {
    await Notifications.scheduleNotificationAsync({
      identifier: tag,
      content: { ...message, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  async dismissNotifications(tagPrefixes) {
    if (!tagPrefixes) return Notifications.dismissAllNotificationsAsync();
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      const tag = getTag(request);
      if (tagPrefixes.some((prefix) => tag.startsWith(prefix))) {
        await Notifications.dismissNotificationAsync(request.identifier);
      }
    }
  },

  async setBadgeCount(count) {
    // Android derives the badge from delivered notifications, and a count of 0 would remove them.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
  },
};

/** An existing channel keeps the importance that the user gave it. */
async function createChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertNotification({ request: { content } }: Notifications.Notification): PushMessage {
  return { title: content.title ?? '', body: content.body ?? '', data: content.data ?? {} };
}

function getTag({ identifier, content }: Notifications.NotificationRequest): string {
  if ('threadIdentifier' in content && content.threadIdentifier) {
    return `${content.threadIdentifier}/${String(content.data?.kind)}`;
  }
  // A push that Android itself displayed has no data, but its identifier is a URL with the tag.
  const encodedTag = /\?tag=([^&]+)/.exec(identifier)?.[1];
  return encodedTag ? decodeURIComponent(encodedTag) : identifier;
}
