import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';

import type { QuickReply } from '../../api/quickReplies';
import { useColors } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { IconTile } from '../../ui/IconTile';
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
      <IconTile icon={Zap} hue="orange" />
      <View style={styles.text}>
        <Typography variant="label">/{reply.shortcut}</Typography>
        <Typography variant="secondary" color="textSecondary" numberOfLines={lineCount}>
          {reply.body}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.cardGap,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  text: { flex: 1 },
});
