import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Media } from '../../api/media';
import { showErrorToast } from '../common/showErrorToast';
import { useMediaSource } from '../session/useMediaSource';
import { useRuntime } from '../session/useRuntime';

type FileState = { media?: Media; uri?: string; hasError?: boolean };

/** From 0 to 1 while the file is uploading or downloading. */
export function useTransferProgress(media: Media): number | undefined {
  return useStore(useRuntime().mediaLibrary.progressStore, (state) => state[media.id]);
}

/** The file's URI on this phone. The file is downloaded if it is not there yet. */
export function useMediaFile(media: Media | undefined): FileState {
  const { mediaLibrary } = useRuntime();
  const [state, setState] = useState<FileState>({});

  useEffect(() => {
    if (!media) return;
    let isCurrent = true;
    mediaLibrary.loadUri(media).then(
      (uri) => isCurrent && setState({ media, uri }),
      () => isCurrent && setState({ media, hasError: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [mediaLibrary, media]);

  return state.media === media ? state : {};
}

export function useImageSource(media: Media, size: 'thumbnail' | 'full') {
  const path = size === 'thumbnail' ? (media.thumbnail_url ?? media.url) : media.url;
  const remoteSource = useMediaSource(media.status === 'ready' ? path : undefined);
  const { uri } = useMediaFile(media.isLocal && media.type !== 'video' ? media : undefined);
  return uri ? { uri } : remoteSource;
}

export function useShareMedia(): (media: Media) => void {
  const { mediaLibrary } = useRuntime();
  return (media) => {
    mediaLibrary.shareMedia(media).catch((error: unknown) => {
      showErrorToast('Couldn’t open the file', error);
    });
  };
}
