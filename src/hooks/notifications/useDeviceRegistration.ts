import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useHasPushPermission } from './usePushPermission';
import { isTransientError } from '../../api/errors';
import { registerDevice, unregisterDevice } from '../../api/notifications';
import type { DeviceToken } from '../../services/PushService';
import { useIsForeground } from '../common/useIsForeground';
import { usePreference } from '../session/useAppContext';
import { useRuntime } from '../session/useRuntime';
import { useIsOnline } from '../sync/useIsOnline';

const MAX_RETRY_COUNT = 3;

/** Keeps this session's device token on the server. Returns whether pushes reach this phone. */
export function useDeviceRegistration(): boolean {
  const { client, services, signal } = useRuntime();
  const [isEnabled] = usePreference('areNotificationsEnabled');
  const hasPermission = useHasPushPermission();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const shouldRegister = isEnabled && hasPermission;

  const { data: registration, mutate: saveToken } = useMutation({
    mutationFn: async (token: DeviceToken | null) =>
      token ? registerDevice(client, token) : unregisterDevice(client),
    // A scope runs its mutations in order, so the latest choice is the one that the server keeps.
    scope: { id: 'deviceToken' },
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && isTransientError(error) && !signal.aborted,
  });

  useEffect(() => {
    if (!isOnline || !isForeground || shouldRegister === undefined) return;
    return shouldRegister ? services.push.register(saveToken) : saveToken(null);
  }, [services, isOnline, isForeground, shouldRegister, saveToken]);

  return registration?.has_push_gateway ?? false;
}
