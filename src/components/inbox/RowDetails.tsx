import { StyleSheet, View } from 'react-native';

import { RowOwner } from './RowOwner';
import type { Conversation } from '../../api/conversations';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useQueues, useTags } from '../../hooks/directory/useDirectory';
import { getSwatchHue } from '../../theme/swatches';
import { controlSize, spacing } from '../../theme/tokens';
import { Tag } from '../../ui/Tag';
import { Typography } from '../../ui/Typography';
import { ReplyWindowLabel } from '../conversation/ReplyWindowLabel';

const textProps = { variant: 'footnote', weight: 'medium', color: 'textHint' } as const;

type Props = { conversation: Conversation; showsOwner: boolean };

export function RowDetails({ conversation, showsOwner }: Props) {
  const queue = useQueues().find(({ id }) => id === conversation.queue_id);
  const companyTags = useTags();
  const tags = conversation.tag_ids.flatMap((id) => companyTags.filter((tag) => tag.id === id));
  const maxTagCount = useIsNarrow() ? 1 : 2;

  return (
    <View style={styles.line}>
      <View style={styles.labels}>
        <Typography {...textProps} numberOfLines={1} style={styles.queue}>
          {conversation.queue_id ? queue?.name : 'No queue'}
        </Typography>
        {tags.slice(0, maxTagCount).map((tag) => (
          <Tag key={tag.id} label={tag.name} hue={getSwatchHue(tag.color)} />
        ))}
        {tags.length > maxTagCount && (
          <Typography {...textProps}>{`+${tags.length - maxTagCount}`}</Typography>
        )}
      </View>
      {conversation.status !== 'resolved' && (
        <ReplyWindowLabel conversation={conversation} variant="row" />
      )}
      {showsOwner && <RowOwner conversation={conversation} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: controlSize.badge,
    marginTop: spacing.xs,
  },
  labels: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  queue: { flexShrink: 1, marginRight: spacing.xs },
});
