import { useMediaFile } from './useMediaFile';
import type { Media } from '../../api/media';
import { useMediaSource } from '../session/useMediaSource';
import { useRuntime } from '../session/useRuntime';

export function useImageSource(media: Media, size: 'thumbnail' | 'full') {
  const { loadAttachmentImageUri } = useRuntime().mediaLibrary;
  const path = size === 'thumbnail' ? (media.thumbnail_url ?? media.url) : media.url;
  const remoteSource = useMediaSource(media.status === 'ready' ? path : undefined);
  const { uri } = useMediaFile(media.isLocal && media, loadAttachmentImageUri);
  return uri ? { uri } : remoteSource;
}
