import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet, View } from 'react-native';

import { roleDetails } from './roleDetails';
import type { User } from '../../api/users';
import { useQueues } from '../../hooks/directory/useDirectory';
import { iconSize, spacing } from '../../theme/tokens';
import { CardRow } from '../../ui/CardRow';
import { Icon } from '../../ui/Icon';
import { Tag } from '../../ui/Tag';
import { Typography } from '../../ui/Typography';
import { PersonAvatar } from '../common/PersonAvatar';
import { roleLabels } from '../common/roles';

type Props = { user: User; hasDivider: boolean };

export function ActiveUserRow({ user, hasDivider }: Props) {
  const navigation = useNavigation();
  const queues = useQueues().filter((queue) => user.queue_ids.includes(queue.id));
  const isAgent = user.role === 'agent';
  const queueNames = isAgent ? queues.map((queue) => queue.name).join(', ') : 'All queues';
  const queueColor = queueNames ? 'textSecondary' : 'orange';

  return (
    <CardRow
      leading={<PersonAvatar person={user} size={44} presence={user.availability} />}
      title={user.name}
      titleAccessory={
        !isAgent && (
          <View>
            <Tag label={roleLabels[user.role]} hue={roleDetails[user.role].hue} />
          </View>
        )
      }
      subtitle={user.email}
      hasChevron
      hasDivider={hasDivider}
      onPress={() => navigation.navigate('UserForm', { user })}
    >
      <View style={styles.queues}>
        <Icon icon={Layers} size={iconSize.xs} color={queueColor} />
        <Typography
          variant="footnote"
          weight="medium"
          color={queueColor}
          numberOfLines={1}
          style={styles.queueNames}
        >
          {queueNames || 'No queue'}
        </Typography>
        {!user.has_password && <Tag label="Invited" hue="orange" />}
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  queues: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxs },
  queueNames: { flex: 1 },
});
