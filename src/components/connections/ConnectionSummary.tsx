import { StyleSheet, View } from 'react-native';

import { statusLabels } from './connectionStatus';
import { ReconnectButton } from './ReconnectButton';
import type { Connection } from '../../api/connections';
import { useIsAdmin } from '../../hooks/session/useCurrentUser';
import { formatSentence } from '../../lib/formatSentence';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { ChannelIcon } from '../../ui/ChannelIcon';
import { Notice } from '../../ui/Notice';
import { StatusLabel } from '../../ui/StatusLabel';
import { Typography } from '../../ui/Typography';
import { channelKinds } from '../common/channels';

const ICON_SIZE = 56;

type Props = { connection: Connection };

export function ConnectionSummary({ connection }: Props) {
  const isAdmin = useIsAdmin();
  const { channel, label, handle, status, error } = connection;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <ChannelIcon channel={channelKinds[channel]} variant="tile" size={ICON_SIZE} />
        <View style={styles.text}>
          <Typography variant="header">{handle ?? label}</Typography>
          <StatusLabel {...statusLabels[status]} isPill />
        </View>
      </View>
      {error ? <Notice hue={statusLabels[status].hue} message={formatSentence(error)} /> : null}
      {isAdmin && (status === 'error' || status === 'disconnected') && (
        <ReconnectButton connection={connection} size="medium" />
      )}
      {!isAdmin && status !== 'connected' && (
        <Typography variant="caption" color="textHint">
          Ask an administrator to reconnect it.
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
