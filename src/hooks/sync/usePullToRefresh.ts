import { useState } from 'react';

import { useRuntime } from '../session/useRuntime';

/** Props for a list. Offline, pulling only checks the connection and the rows stay. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const { catchUp } = useRuntime();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setRefreshing(true);
    // Catching up makes the rows current. A refetch can pause offline, so the spinner ignores it.
    if (await catchUp()) void refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh: () => void refreshList() };
}
