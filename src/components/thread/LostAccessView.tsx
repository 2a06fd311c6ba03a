import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';

import { useDraft } from '../../hooks/composer/useDraft';
import { EmptyView } from '../../ui/EmptyView';
import { copyText } from '../common/copyText';

type Props = { draftKey: string; message: string };

export function LostAccessView({ draftKey, message }: Props) {
  const navigation = useNavigation();
  const goBack = { label: 'Go back', onPress: () => navigation.goBack() };
  const action = useCopyDraftAction(draftKey) ?? goBack;
  return <EmptyView icon={Lock} title="No longer available" message={message} action={action} />;
}

/** For a draft that can no longer be sent. Undefined if it has no text. */
export function useCopyDraftAction(draftKey: string) {
  const { text } = useDraft(draftKey).draft;
  if (!text) return undefined;
  return { label: 'Copy my draft', icon: Copy, onPress: () => void copyText(text) };
}
