import { type ReactElement, type ReactNode, useEffect } from 'react';

import { NotificationBanner } from './NotificationBanner';
import { useIsForeground } from '../../hooks/common/useIsForeground';
import { useAppIconBadge } from '../../hooks/notifications/useAppIconBadge';
import { useBannerNotification } from '../../hooks/notifications/useBannerNotification';
import { useDeviceRegistration } from '../../hooks/notifications/useDeviceRegistration';
import { useIncomingNotifications } from '../../hooks/notifications/useIncomingNotifications';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { usePushPermissionRequest } from '../../hooks/notifications/usePushPermission';
import { useVisibleThreadId } from '../../hooks/notifications/useVisibleThreadId';
import { useServices } from '../../hooks/session/useAppContext';
import { OverlayBannerContext } from '../../ui/OverlayBannerContext';
import { WindowOverlay } from '../../ui/WindowOverlay';

type Props = { children?: ReactNode };

/** Mount once, around the screens of the signed-in stack. */
export function NotificationHost({ children }: Props): ReactElement {
  const { push } = useServices();
  const isForeground = useIsForeground();
  const visibleThreadId = useVisibleThreadId();
  const openNotification = useOpenNotification();
  const { notification, showBanner, dismissBanner } = useBannerNotification(visibleThreadId);

  usePushPermissionRequest();
  const isPushActive = useDeviceRegistration();
  useIncomingNotifications({ isPushActive, onForegroundNotification: showBanner });
  useAppIconBadge();

  useEffect(() => {
    if (visibleThreadId && isForeground) void push.dismissNotifications([`${visibleThreadId}/`]);
  }, [push, visibleThreadId, isForeground]);

  const banner = notification && (
    <NotificationBanner
      notification={notification}
      onPress={() => openNotification(notification)}
      onDismiss={dismissBanner}
    />
  );

  return (
    <OverlayBannerContext value={banner}>
      {children}
      {banner && <WindowOverlay>{banner}</WindowOverlay>}
    </OverlayBannerContext>
  );
}
