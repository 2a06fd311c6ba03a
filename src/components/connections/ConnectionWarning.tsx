import { useNavigation } from '@react-navigation/native';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet } from 'react-native';

import { useConnectionsQuery } from '../../hooks/directory/useDirectory';
import { useIsSupervisor } from '../../hooks/session/useCurrentUser';
import { spacing } from '../../theme/tokens';
import { Notice } from '../../ui/Notice';

type Props = { connectionId: string };

/** Renders nothing while the connection works. */
export function ConnectionWarning({ connectionId }: Props) {
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  const { data: connections } = useConnectionsQuery();
  const connection = connections?.find(({ id }) => id === connectionId);
  if (!connections || connection?.status === 'connected') return null;

  const action = {
    label: 'View',
    onPress: () => navigation.navigate('Connection', { connectionId }),
  };

  return (
    <Notice
      hue={connection ? 'orange' : 'gray'}
      icon={Unplug}
      message={
        connection
          ? `${connection.label} isn’t connected. Replies may not arrive.`
          : 'This connection was archived. Replies can’t be sent.'
      }
      action={connection && isSupervisor ? action : undefined}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg, borderRadius: 0 },
});
