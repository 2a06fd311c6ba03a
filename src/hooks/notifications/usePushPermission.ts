import { useEffect, useState } from 'react';

import { useAppContext, usePreference, useServices } from '../session/useAppContext';

/** Whether the system allows notifications. Undefined until the user has answered its prompt. */
export function useHasPushPermission(): boolean | undefined {
  const services = useServices();
  const [wasRequested] = usePreference('wasPushPermissionRequested');
  const [hasPermission, setHasPermission] = useState<boolean>();

  useEffect(() => {
    if (!wasRequested) return;
    const readPermission = () => void services.push.hasPermission().then(setHasPermission);
    readPermission();
    return services.subscribeToAppState(readPermission);
  }, [services, wasRequested]);

  return hasPermission;
}

/** Prompts after the first sign-in, and again when the user switches notifications on. */
export function usePushPermissionRequest(): void {
  const { services, preferences } = useAppContext();
  const [isEnabled] = usePreference('areNotificationsEnabled');
  const [wasRequested] = usePreference('wasPushPermissionRequested');

  useEffect(() => {
    if (!isEnabled || wasRequested) return;
    void services.push
      .requestPermission()
      .then(() => preferences.setState({ wasPushPermissionRequested: true }));
  }, [services, preferences, isEnabled, wasRequested]);
}
