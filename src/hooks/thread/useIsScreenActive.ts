import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../session/useAppContext';

/** Whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const services = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => services.subscribeToAppState(setIsForeground), [services]);
  return useIsFocused() && isForeground;
}
