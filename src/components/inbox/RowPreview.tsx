import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HighlightedText } from './HighlightedText';
import { buildPreviewLine } from './previewLine';
import type { Conversation } from '../../api/conversations';
import { buildMessagePreview } from '../../api/messages';
import { useRuntime, useUserId } from '../../hooks/session/useRuntime';
import { useQueueItems } from '../../hooks/sync/useOutboundQueue';
import { buildQueuedMessage } from '../../sync/optimistic/optimisticMessages';
import { controlSize, iconSize, spacing } from '../../theme/tokens';
import { CountBadge } from '../../ui/CountBadge';
import { Icon } from '../../ui/Icon';
import { Typography } from '../../ui/Typography';

type Props = { conversation: Conversation; searchText?: string };

export function RowPreview({ conversation, searchText }: Props) {
  const userId = useUserId();
  const draft = useStore(useRuntime().drafts.store, (drafts) => drafts[conversation.id]);
  const failedItem = useQueueItems(conversation.id)
    .filter((item) => item.type === 'sendMessage')
    .find((item) => item.state === 'failed');
  const failedMessage = failedItem && buildMessagePreview(buildQueuedMessage(failedItem, userId));
  const { text, marker, icon } = buildPreviewLine({
    conversation,
    searchText,
    failedMessage,
    draft,
  });
  const { unread } = conversation;
  const color = unread > 0 ? 'text' : 'textHint';

  return (
    <View style={styles.line}>
      {marker?.icon && (
        <View role="img" aria-label={marker.label} aria-hidden={marker.isLabelVisible}>
          <Icon icon={marker.icon} size={iconSize.md} color={marker.color} />
        </View>
      )}
      {icon && <Icon icon={icon} size={iconSize.md} color={color} strokeWidth={1.8} />}
      <Typography variant="secondary" color={color} numberOfLines={1} style={styles.text}>
        {marker?.isLabelVisible && (
          <Typography variant="secondary" weight="medium" color={marker.color}>
            {`${marker.label}: `}
          </Typography>
        )}
        <HighlightedText text={text} searchText={searchText} variant="secondary" />
      </Typography>
      <CountBadge count={unread} aria-label={`${unread} unread`} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: controlSize.badge,
  },
  text: { flex: 1 },
  badge: { marginLeft: spacing.xs },
});
