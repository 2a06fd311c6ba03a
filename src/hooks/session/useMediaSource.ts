import { useMemo } from 'react';

import { useRuntime } from './useRuntime';

type MediaSource = { uri: string; headers: Record<string, string> };

/** An authenticated image source for a server path such as a photo_url. */
export function useMediaSource(path: string | null | undefined): MediaSource | undefined {
  const { serverUrl, token } = useRuntime().session;
  return useMemo(
    () =>
      path ? { uri: serverUrl + path, headers: { Authorization: `Bearer ${token}` } } : undefined,
    [path, serverUrl, token],
  );
}
