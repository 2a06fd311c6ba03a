import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import { useCopyDraftAction } from './useCopyDraftAction';
import { EmptyView } from '../../ui/EmptyView';

type Props = { draftKey: string; message: string };

export function LostAccessView({ draftKey, message }: Props) {
  const navigation = useNavigation();
  const goBack = { label: 'Go back', onPress: () => navigation.goBack() };
  const action = useCopyDraftAction(draftKey) ?? goBack;
  return <EmptyView icon={Lock} title="No longer available" message={message} action={action} />;
}
