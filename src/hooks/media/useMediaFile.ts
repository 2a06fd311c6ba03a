import { useEffect, useState } from 'react';

import type { Media } from '../../api/media';

type FileState = { media?: Media; uri?: string; hasError?: boolean };

/** The result of `loadUri`, which is one of the media library's functions. */
export function useMediaFile(
  media: Media | undefined,
  loadUri: (media: Media) => Promise<string>,
): FileState {
  const [state, setState] = useState<FileState>({});

  useEffect(() => {
    if (!media) return;
    let isCurrent = true;
    loadUri(media).then(
      (uri) => isCurrent && setState({ media, uri }),
      () => isCurrent && setState({ media, hasError: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [media, loadUri]);

  return state.media === media ? state : {};
}
