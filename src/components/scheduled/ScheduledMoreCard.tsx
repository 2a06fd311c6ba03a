import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';

import { useScheduledMessages } from '../../hooks/scheduled/useScheduledMessages';
import { MoreCard } from '../more/MoreCard';

export function ScheduledMoreCard() {
  const navigation = useNavigation();
  const { totalCount } = useScheduledMessages();
  return (
    <MoreCard
      icon={Clock}
      hue="indigo"
      title="Scheduled"
      figure={totalCount === undefined ? undefined : `${totalCount || 'Nothing'} to send`}
      onPress={() => navigation.navigate('Scheduled')}
    />
  );
}
