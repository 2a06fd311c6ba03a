import { useEffect, useState } from 'react';

import { useRuntime } from '../session/useRuntime';

/** The audio, video and documents that are kept for opening offline. */
export function useMediaCache() {
  const { mediaLibrary } = useRuntime();
  const [sizeBytes, setSizeBytes] = useState(0);

  useEffect(() => void mediaLibrary.measureCache().then(setSizeBytes), [mediaLibrary]);

  async function clearCache(): Promise<void> {
    await mediaLibrary.clearCache();
    setSizeBytes(0);
  }

  return { sizeBytes, clearCache };
}
