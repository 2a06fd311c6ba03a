import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Forward from 'lucide-react-native/icons/forward';
import { StyleSheet } from 'react-native';

import { formatSource } from './teamChatText';
import type { Schemas } from '../../api/types';
import { useOpenSource } from '../../hooks/teamChat/useOpenSource';
import { useColors } from '../../theme/ThemeProvider';
import { controlSize, getHitSlop, iconSize, radius, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Typography } from '../../ui/Typography';
import { useBubbleColors } from '../bubble/bubbleTones';
import { BubbleTouchable } from '../bubble/BubbleTouchable';

type Props = { source: Schemas['ForwardSource']; isBelowLabel: boolean };

export function SourceLink({ source, isBelowLabel }: Props) {
  const { inset, accent } = useBubbleColors();
  const backgroundColor = useColors()[inset];
  const openSource = useOpenSource();

  return (
    <BubbleTouchable
      hitSlop={getHitSlop(controlSize.pill)}
      onPress={() => openSource(source)}
      style={[styles.link, isBelowLabel && styles.belowLabel, { backgroundColor }]}
    >
      <Icon icon={Forward} size={iconSize.sm} color={accent} />
      <Typography variant="footnote" weight="semibold" color={accent} style={styles.label}>
        {formatSource(source)}
      </Typography>
      <Icon icon={ChevronRight} size={iconSize.sm} color={accent} />
    </BubbleTouchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    minHeight: controlSize.pill,
    margin: spacing.xs,
    marginBottom: -spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  belowLabel: { marginTop: spacing.md },
  label: { flexGrow: 1, flexShrink: 1 },
});
