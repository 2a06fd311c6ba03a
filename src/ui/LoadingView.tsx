import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { radius, spacing } from '../theme/tokens';

const TITLE_WIDTH_PERCENTAGES = [42, 33, 48, 37, 45, 31, 40];

type Props = {
  /** 'rows' has two lines per row, 'detailedRows' adds a line of tags, 'cards' has plain blocks. */
  variant?: 'rows' | 'detailedRows' | 'cards';
};

export function LoadingView({ variant = 'rows' }: Props) {
  const avatarSize = variant === 'detailedRows' ? 52 : 44;

  return (
    <SkeletonGroup style={styles.list}>
      {TITLE_WIDTH_PERCENTAGES.map((titleWidth, index) => (
        <View key={titleWidth} style={{ opacity: 1 - index * 0.12 }}>
          {variant === 'cards' ? (
            <Skeleton height={104} borderRadius={radius.lg} style={styles.card} />
          ) : (
            <>
              <View style={styles.row}>
                <Skeleton width={avatarSize} height={avatarSize} />
                <View style={styles.lines}>
                  <View style={styles.titleLine}>
                    <Skeleton width={`${titleWidth}%`} height={14} />
                    <Skeleton width={32} height={10} />
                  </View>
                  <Skeleton width={`${116 - titleWidth}%`} />
                  {variant === 'detailedRows' && (
                    <View style={styles.tags}>
                      <Skeleton width={56} />
                      <Skeleton width={44} />
                    </View>
                  )}
                </View>
              </View>
              <Divider inset={spacing.lg + avatarSize + spacing.card} />
            </>
          )}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  card: { marginHorizontal: spacing.lg, marginTop: spacing.cardGap },
  row: {
    flexDirection: 'row',
    gap: spacing.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.cardGap, paddingVertical: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tags: { flexDirection: 'row', gap: spacing.inline },
});
