import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type AppNotification, getThreadId } from '../../api/notifications';
import { triggerHaptic } from '../../lib/haptics';
import { durationMs } from '../../theme/tokens';

/** The notification that the banner shows. It is never one of the thread on screen. */
export function useBannerNotification(visibleThreadId: string | undefined) {
  const [notification, setNotification] = useState<AppNotification>();
  if (notification && getThreadId(notification) === visibleThreadId) setNotification(undefined);

  useEffect(() => {
    if (!notification) return;
    triggerHaptic('light');
    AccessibilityInfo.announceForAccessibility(`${notification.title}: ${notification.body}`);
    const timeout = setTimeout(() => setNotification(undefined), durationMs.banner);
    return () => clearTimeout(timeout);
  }, [notification]);

  function showBanner(newNotification: AppNotification): void {
    if (getThreadId(newNotification) !== visibleThreadId) setNotification(newNotification);
  }

  return { notification, showBanner, dismissBanner: () => setNotification(undefined) };
}
