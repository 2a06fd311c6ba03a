import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { getMediaLabel } from '../../hooks/media/attachmentRules';
import { useRuntime } from '../../hooks/session/useRuntime';
import { capitalizeText } from '../../lib/capitalizeText';
import { formatTime } from '../../lib/formatTime';
import { canDeleteItem } from '../../stores/outboundQueue';
import { findCachedConversation } from '../../sync/cachedRecords';
import { getDefinition, type QueueItem } from '../../sync/operations/operations';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { StatusLabel } from '../../ui/StatusLabel';
import { Typography } from '../../ui/Typography';
import { copyText } from '../common/copyText';

type Props = { item: QueueItem };

const statuses = {
  queued: { label: 'Queued', hue: 'gray', icon: Clock },
  sending: { label: 'Sending', hue: 'blue', icon: RotateCw },
  failed: { label: 'Failed', hue: 'red', icon: CircleAlert },
} as const;

export function UnsentItemCard({ item }: Props) {
  const { queryClient, queue, sender } = useRuntime();
  const definition = getDefinition(item);
  const typedText = definition.getTypedText?.(item.payload);
  const media = definition.getMedia?.(item.payload);
  const conversation = findCachedConversation(queryClient, item.partition);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.title}>
          <Typography variant="label">{capitalizeText(definition.actionLabel)}</Typography>
          <Typography variant="caption" color="textHint">
            {[conversation?.contact.name, formatTime(item.createdAt)].filter(Boolean).join(' · ')}
          </Typography>
        </View>
        <StatusLabel {...statuses[item.state]} />
      </View>
      {media && <Typography weight="medium">{getMediaLabel(media)}</Typography>}
      {typedText ? <Typography color="textSecondary">{typedText}</Typography> : null}
      {item.failureReason ? <Notice hue="red" message={item.failureReason} /> : null}
      {canDeleteItem(item) && (
        <View style={[styles.row, styles.actions]}>
          {typedText ? (
            <Button
              label="Copy"
              variant="neutral"
              size="pill"
              onPress={() => void copyText(typedText)}
            />
          ) : null}
          <Button
            label="Delete"
            variant="neutral"
            size="pill"
            onPress={() => void queue.removeItem(item.id)}
          />
          {item.state === 'failed' && (
            <Button
              label="Retry"
              icon={RotateCw}
              variant="tint"
              size="pill"
              onPress={() => void sender.retryItem(item)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  actions: { justifyContent: 'flex-end' },
});
