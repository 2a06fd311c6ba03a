import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { UnsentItemActions } from './UnsentItemActions';
import { getMediaLabel } from '../../hooks/media/attachmentRules';
import { useRuntime } from '../../hooks/session/useRuntime';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useQueueItems } from '../../hooks/sync/useOutboundQueue';
import { useTeamChannel } from '../../hooks/teamChat/useTeamChannels';
import { capitalizeText } from '../../lib/capitalizeText';
import { formatListTime } from '../../lib/formatListTime';
import { findCachedConversation } from '../../sync/cachedRecords';
import { findBlockingItem, getDefinition, type QueueItem } from '../../sync/operations/operations';
import { getQueueItemState } from '../../sync/optimistic/deliveryState';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { StatusLabel } from '../../ui/StatusLabel';
import { Typography } from '../../ui/Typography';
import { PersonAvatar } from '../common/PersonAvatar';
import { RefusedContactActions } from '../contacts/RefusedContactActions';
import { ChannelAvatar } from '../teamChat/ChannelAvatar';

type Props = { item: QueueItem };

const statuses = {
  queued: { label: 'Queued', hue: 'gray', icon: Clock },
  sending: { label: 'Sending', hue: 'blue', icon: RotateCw },
  retrying: { label: 'Still trying', hue: 'orange', icon: RotateCw },
  failed: { label: 'Failed', hue: 'red', icon: CircleAlert },
} as const;

export function UnsentItemCard({ item }: Props) {
  const isOnline = useIsOnline();
  const conversation = findCachedConversation(useRuntime().queryClient, item.partition);
  const teamChannel = useTeamChannel(item.partition).channel;
  const targetName = conversation?.contact.name ?? teamChannel?.name;
  const blockingItem = findBlockingItem(item, useQueueItems(item.partition));
  const definition = getDefinition(item);
  const typedText = definition.getTypedText?.(item.payload);
  const media = definition.getMedia?.(item.payload);
  const action = capitalizeText(definition.actionLabel);
  const time = formatListTime(item.createdAt);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {conversation && (
          <PersonAvatar person={conversation.contact} channel={conversation.channel} />
        )}
        {teamChannel && <ChannelAvatar channel={teamChannel} size={40} />}
        {targetName === undefined && (
          <IconTile icon={CloudUpload} hue="gray" shape="circle" size={40} />
        )}
        <View style={styles.text}>
          <View style={styles.row}>
            <Typography variant="label" numberOfLines={1} style={styles.text}>
              {targetName ?? action}
            </Typography>
            <StatusLabel
              {...statuses[blockingItem ? 'queued' : getQueueItemState(item, isOnline)]}
            />
          </View>
          <Typography variant="caption" color="textHint">
            {targetName ? `${action} · ${time}` : time}
          </Typography>
        </View>
      </View>
      {media && <Typography weight="medium">{getMediaLabel(media)}</Typography>}
      {typedText ? <Typography>{typedText}</Typography> : null}
      {item.failureReason ? <Notice hue="red" message={item.failureReason} /> : null}
      {blockingItem && <Notice hue="orange" message={getBlockedMessage(blockingItem)} />}
      {item.type === 'createContact' && item.state === 'failed' && item.payload.phone ? (
        <RefusedContactActions item={item} phone={item.payload.phone} />
      ) : null}
      <UnsentItemActions item={item} />
    </Card>
  );
}

function getBlockedMessage(blockingItem: QueueItem): string {
  return blockingItem.type === 'createContact'
    ? 'Waits until the contact is added.'
    : 'Waits until you retry or delete the failed message.';
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
