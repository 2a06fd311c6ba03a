import { useEffect, useState } from 'react';

import { NotificationBanner } from './NotificationBanner';
import { type AppNotification, getThreadId } from '../../api/notifications';
import { useIsForeground } from '../../hooks/common/useIsForeground';
import { useAppIconBadge } from '../../hooks/notifications/useAppIconBadge';
import { useDeviceRegistration } from '../../hooks/notifications/useDeviceRegistration';
import { useIncomingNotifications } from '../../hooks/notifications/useIncomingNotifications';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { usePushPermissionRequest } from '../../hooks/notifications/usePushPermission';
import { useVisibleThreadId } from '../../hooks/notifications/useVisibleThreadId';
import { useServices } from '../../hooks/session/useAppContext';

/** Mount once, in the signed-in stack's layout, after its screens. */
export function NotificationHost() {
  const { push } = useServices();
  const isForeground = useIsForeground();
  const visibleThreadId = useVisibleThreadId();
  const openNotification = useOpenNotification();
  const [notification, setNotification] = useState<AppNotification>();

  usePushPermissionRequest();
  const isPushActive = useDeviceRegistration();
  useIncomingNotifications({ isPushActive, onForegroundNotification: showBanner });
  useAppIconBadge();

  useEffect(() => {
    if (visibleThreadId && isForeground) void push.dismissNotifications(visibleThreadId);
  }, [push, visibleThreadId, isForeground]);

  function showBanner(newNotification: AppNotification): void {
    if (getThreadId(newNotification) !== visibleThreadId) setNotification(newNotification);
  }

  if (notification && getThreadId(notification) === visibleThreadId) setNotification(undefined);
  if (!notification) return null;
  return (
    <NotificationBanner
      notification={notification}
      onPress={() => openNotification(notification)}
      onDismiss={() => setNotification(undefined)}
    />
  );
}
