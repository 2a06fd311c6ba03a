import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PreviewLine } from './previewLine';
import { controlSize, iconSize, spacing } from '../../theme/tokens';
import { CountBadge } from '../../ui/CountBadge';
import { Icon } from '../../ui/Icon';
import { Typography } from '../../ui/Typography';
import { HighlightedText } from '../common/HighlightedText';

type Props = {
  line: PreviewLine;
  unread: number;
  searchText?: string;
  /** Shown before the unread badge. */
  children?: ReactNode;
};

export function PreviewLineView({ line, unread, searchText, children }: Props) {
  const { text, marker, icon } = line;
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
      {children}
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
