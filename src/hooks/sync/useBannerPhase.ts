import { useEffect, useState } from 'react';

import { useIsOnline } from './useIsOnline';

const BACK_ONLINE_DURATION_MS = 2000;

/** After reconnecting: 'syncing' while the queue drains, then briefly 'backOnline'. */
export function useBannerPhase(isSending: boolean) {
  const isOnline = useIsOnline();
  const [wasOffline, setWasOffline] = useState(false);
  if (!isOnline && !wasOffline) setWasOffline(true);

  const isBackOnline = isOnline && wasOffline && !isSending;
  useEffect(() => {
    if (!isBackOnline) return;
    const timeout = setTimeout(() => setWasOffline(false), BACK_ONLINE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isBackOnline]);

  if (!isOnline) return 'offline';
  if (isBackOnline) return 'backOnline';
  return wasOffline ? 'syncing' : 'online';
}
