import { useEffect, useEffectEvent } from 'react';

import { useOpenNotification } from './useOpenNotification';
import { parsePushMessage } from '../../api/notifications';
import type { PushMessage } from '../../services/PushService';
import { useAppContext } from '../session/useAppContext';
import { useUserId } from '../session/useRuntime';

const MAX_OPENED_ID_COUNT = 100;

/** For one screen that stays mounted: at a cold start, only a screen can navigate at once. */
export function useNotificationTaps(): void {
  const { services, preferences } = useAppContext();
  const userId = useUserId();
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent((message: PushMessage) => {
    const notification = parsePushMessage(message, userId);
    const openedIds = preferences.getState().openedNotificationIds;
    if (!notification || openedIds.includes(notification.id)) return;
    preferences.setState({
      openedNotificationIds: [...openedIds, notification.id].slice(-MAX_OPENED_ID_COUNT),
    });
    openNotification(notification);
  });

  useEffect(() => services.push.onTap((message) => handleTap(message)), [services]);
}
