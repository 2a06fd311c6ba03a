import { StyleSheet, View } from 'react-native';

import { TypingDots } from './TypingDots';
import type { Conversation } from '../../api/conversations';
import { useUsers } from '../../hooks/directory/useDirectory';
import { useShortNames } from '../../hooks/directory/useShortNames';
import { useConversationActivity } from '../../hooks/thread/useConversationActivity';
import { spacing } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';
import { PersonAvatar } from '../common/PersonAvatar';

const MAX_NAME_COUNT = 2;

type Props = { conversation: Conversation };

/** Who is typing or, if nobody is, which colleagues have the conversation open. */
export function ActivityRow({ conversation }: Props) {
  const activities = useConversationActivity(conversation.id);
  const users = useUsers();
  const shortNames = useShortNames();
  const state = activities.some((activity) => activity.state === 'typing') ? 'typing' : 'viewing';
  const people = activities
    .filter((activity) => activity.state === state && (activity.user_id || state === 'typing'))
    .map(({ user_id }) => (user_id ? users.find(({ id }) => id === user_id) : conversation.contact))
    .filter((person) => person !== undefined);
  if (people.length === 0) return null;

  return (
    <View style={styles.row}>
      {people.slice(0, MAX_NAME_COUNT).map((person) => (
        <PersonAvatar key={person.id} person={person} size={20} />
      ))}
      <Typography variant="footnote" color="textHint" numberOfLines={1} style={styles.text}>
        <Typography variant="footnote" weight="semibold" color="textSecondary">
          {formatNames(people.map(({ id, name }) => shortNames[id] ?? name))}
        </Typography>
        {` ${people.length > 1 ? 'are' : 'is'} ${state}`}
      </Typography>
      {state === 'typing' && <TypingDots />}
    </View>
  );
}

function formatNames(names: string[]): string {
  return names.length > MAX_NAME_COUNT
    ? `${names[0]} and ${names.length - 1} others`
    : names.join(' and ');
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    paddingHorizontal: spacing.xs,
  },
  text: { flexShrink: 1 },
});
