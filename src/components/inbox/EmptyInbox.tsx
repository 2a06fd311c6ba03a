import { StyleSheet, View } from 'react-native';

import { ChannelsIllustration } from './ChannelsIllustration';
import { useConnections } from '../../hooks/directory/useDirectory';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { spacing } from '../../theme/tokens';
import { ScrollContent } from '../../ui/ScrollContent';
import { Typography } from '../../ui/Typography';
import { SetupChecklist } from '../admin/SetupChecklist';

/** For a user who cannot see any conversation, not even a resolved one. */
export function EmptyInbox() {
  const { role, queue_ids: queueIds } = useCurrentUser();
  const hasConnections = useConnections().length > 0;

  function getMessage(): string {
    if (role === 'agent' && queueIds.length === 0) {
      return 'Ask your administrator to add you to a queue.';
    }
    return role === 'admin' && !hasConnections
      ? 'Connect a channel and your customers’ messages will arrive here.'
      : 'When a customer writes, the conversation will appear here.';
  }

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.summary}>
        <ChannelsIllustration />
        <Typography role="heading" variant="heading" align="center" style={styles.title}>
          No conversations yet
        </Typography>
        <Typography color="textSecondary" align="center" style={styles.message}>
          {getMessage()}
        </Typography>
      </View>
      {role === 'admin' && <SetupChecklist />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xxxl },
  summary: { alignItems: 'center' },
  title: { marginTop: spacing.lg },
  message: { maxWidth: 300, marginTop: spacing.sm },
});
