import { StyleSheet } from 'react-native';

import { removeFormatting } from '../../lib/richText';
import { radius, spacing } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';
import { Wallpaper } from '../../ui/Wallpaper';
import { BubbleFooter } from '../bubble/BubbleFooter';
import { BubbleFrame } from '../bubble/BubbleFrame';

type Props = { text: string; timeLabel: string };

export function SchedulePreview({ text, timeLabel }: Props) {
  return (
    <Wallpaper style={styles.panel}>
      <BubbleFrame tone="scheduled" side="right" style={styles.bubble}>
        <Typography variant="message" numberOfLines={2}>
          {removeFormatting(text)}
        </Typography>
        <BubbleFooter label={`Sends ${timeLabel}`} delivery="scheduled" style={styles.footer} />
      </BubbleFrame>
    </Wallpaper>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginVertical: spacing.sm,
    marginHorizontal: spacing.xl,
    padding: spacing.card,
    borderRadius: radius.xl,
  },
  bubble: { paddingTop: spacing.sm, paddingBottom: spacing.inline, paddingHorizontal: spacing.md },
  footer: { alignSelf: 'flex-end' },
});
