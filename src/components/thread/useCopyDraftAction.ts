import Copy from 'lucide-react-native/icons/copy';

import { useDraft } from '../../hooks/composer/useDraft';
import { copyText } from '../common/copyText';

/** For a draft that can no longer be sent. Undefined if it has no text. */
export function useCopyDraftAction(draftKey: string) {
  const { text } = useDraft(draftKey).draft;
  if (!text) return undefined;
  return { label: 'Copy my draft', icon: Copy, onPress: () => void copyText(text) };
}
