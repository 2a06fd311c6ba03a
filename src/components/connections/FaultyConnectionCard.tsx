import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { StyleSheet } from 'react-native';

import { ConnectionRow } from './ConnectionRow';
import { statusLabels } from './connectionStatus';
import { ReconnectButton } from './ReconnectButton';
import type { Connection } from '../../api/connections';
import { useIsAdmin } from '../../hooks/session/useCurrentUser';
import { formatSentence } from '../../lib/formatSentence';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Notice } from '../../ui/Notice';

type Props = { connection: Connection };

export function FaultyConnectionCard({ connection }: Props) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { id, status, error } = connection;

  return (
    <Card isFlush>
      <ConnectionRow connection={connection} />
      {error ? (
        <Notice
          hue={statusLabels[status].hue}
          message={formatSentence(error)}
          style={styles.inset}
        />
      ) : null}
      {isAdmin && status === 'error' && (
        <ReconnectButton connection={connection} size="medium" style={styles.inset} />
      )}
      {isAdmin && status !== 'error' && <Divider />}
      {isAdmin && status === 'disconnected' && (
        <ReconnectButton connection={connection} size="medium" variant="plain" hue="blue" />
      )}
      {isAdmin && status === 'pending' && (
        <Button
          label="Link the phone"
          icon={QrCode}
          size="medium"
          variant="plain"
          hue="blue"
          onPress={() => navigation.navigate('Connection', { connectionId: id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.card, marginBottom: spacing.md },
});
