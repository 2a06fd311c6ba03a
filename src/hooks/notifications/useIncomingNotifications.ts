import { useEffect, useEffectEvent, useRef } from 'react';

import {
  type AppNotification,
  buildPushMessage,
  getNotificationTag,
  parsePushMessage,
} from '../../api/notifications';
import { useIsForeground } from '../common/useIsForeground';
import { usePreference } from '../session/useAppContext';
import { useRuntime, useUserId } from '../session/useRuntime';

const MAX_HANDLED_ID_COUNT = 500;

type Options = {
  isPushActive: boolean;
  onForegroundNotification: (notification: AppNotification) => void;
};

/** Handles each notification once, whether it arrives on the socket, by push or both. */
export function useIncomingNotifications({
  isPushActive,
  onForegroundNotification,
}: Options): void {
  const { services, socket } = useRuntime();
  const userId = useUserId();
  const [isEnabled] = usePreference('areNotificationsEnabled');
  const isForeground = useIsForeground();
  const handledIds = useRef<string[]>([]);

  const handleNotification = useEffectEvent((notification: AppNotification | undefined) => {
    if (!notification || !isEnabled || handledIds.current.includes(notification.id)) return;
    handledIds.current = [...handledIds.current, notification.id].slice(-MAX_HANDLED_ID_COUNT);
    if (isForeground) {
      onForegroundNotification(notification);
    } else if (!isPushActive) {
      const message = buildPushMessage(notification, userId);
      void services.push.presentNotification(getNotificationTag(notification), message);
    }
  });

  useEffect(
    () =>
      socket.subscribeToFrames((frame) => {
        if (frame.type === 'notification.new') handleNotification(frame.data);
      }),
    [socket],
  );
  useEffect(
    () =>
      services.push.onReceive((message) => handleNotification(parsePushMessage(message, userId))),
    [services, userId],
  );
}
