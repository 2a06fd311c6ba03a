import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';

import { useQuickReplies } from '../../hooks/quickReplies/useQuickReplies';
import { MoreCard } from '../more/MoreCard';

export function QuickRepliesMoreCard() {
  const navigation = useNavigation();
  const { data: replies } = useQuickReplies();
  return (
    <MoreCard
      icon={Zap}
      hue="orange"
      title="Quick replies"
      figure={replies && `${replies.length || 'None'} saved`}
      onPress={() => navigation.navigate('QuickReplies')}
    />
  );
}
