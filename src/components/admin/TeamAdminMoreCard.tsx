import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';

import { useQueues, useUsers } from '../../hooks/directory/useDirectory';
import { formatCount } from '../../lib/formatCount';
import { MoreCard } from '../more/MoreCard';

export function TeamAdminMoreCard() {
  const navigation = useNavigation();
  const userCount = useUsers().filter((user) => user.active).length;
  const queueCount = useQueues().length;
  const figure = `${formatCount(userCount, 'user')} · ${formatCount(queueCount, 'queue')}`;

  return (
    <MoreCard
      icon={UsersRound}
      hue="blue"
      title="Team admin"
      figure={userCount > 0 ? figure : undefined}
      onPress={() => navigation.navigate('TeamAdmin')}
    />
  );
}
