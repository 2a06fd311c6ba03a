import { StyleSheet } from 'react-native';

import type { QuickReply } from '../../api/quickReplies';
import { useColors } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';

type Props = { reply: QuickReply; lineCount: number; onSelect: (reply: QuickReply) => void };

export function QuickReplyRow({ reply, lineCount, onSelect }: Props) {
  return (
    <Touchable
      onPress={() => onSelect(reply)}
      style={styles.row}
      pressedStyle={{ backgroundColor: useColors().inset }}
    >
      <Typography variant="label">/{reply.shortcut}</Typography>
      <Typography variant="secondary" color="textSecondary" numberOfLines={lineCount}>
        {reply.body}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.cardGap, paddingHorizontal: spacing.md, borderRadius: radius.md },
});
