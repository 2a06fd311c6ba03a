import { useEffect, useState } from 'react';

import { useServices } from '../session/useAppContext';

export function useIsForeground(): boolean {
  const services = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => services.subscribeToAppState(setIsForeground), [services]);
  return isForeground;
}
