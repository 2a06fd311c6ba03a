import type { Media } from '../../api/media';
import { showErrorToast } from '../common/showErrorToast';
import { useRuntime } from '../session/useRuntime';

export function useShareMedia(): (media: Media) => void {
  const { mediaLibrary } = useRuntime();
  return (media) => {
    mediaLibrary.shareMedia(media).catch((error: unknown) => {
      showErrorToast('Couldn’t open the file', error);
    });
  };
}
