import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { showToast } from '../../ui/toast';
import { useServices } from '../session/useAppContext';

export const MICROPHONE_DENIED_MESSAGE = 'To record voice messages, let Ansero use the microphone.';

export function useMicrophoneAccess() {
  const services = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    const refreshAccess = () => void services.microphone.isDenied().then(setIsDenied);
    refreshAccess();
    // The user may come back from the system settings.
    return services.subscribeToAppState((isForeground) => isForeground && refreshAccess());
  }, [services]);

  async function requestAccess(): Promise<boolean> {
    const isGranted = await services.microphone.requestAccess();
    setIsDenied(!isGranted);
    if (!isGranted) {
      showToast({
        tone: 'warning',
        title: 'The microphone is off',
        detail: MICROPHONE_DENIED_MESSAGE,
        onPress: () => void Linking.openSettings(),
      });
    }
    return isGranted;
  }

  return { isDenied, requestAccess };
}
