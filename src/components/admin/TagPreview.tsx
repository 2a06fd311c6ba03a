import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { getSwatchHue } from '../../theme/swatches';
import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { SectionLabel } from '../../ui/SectionLabel';
import { Skeleton } from '../../ui/Skeleton';
import { Tag } from '../../ui/Tag';

type Props = { name: string; color: string };

/** The tag on the outline of an inbox row. */
export function TagPreview({ name, color }: Props) {
  return (
    <View style={[styles.backdrop, { backgroundColor: useColors().wallpaper }]}>
      <SectionLabel title="Preview" />
      <Card style={styles.row}>
        <IconTile icon={UserRound} hue="gray" size={52} shape="circle" />
        <View style={styles.lines}>
          <Skeleton width="45%" height={12} />
          <Skeleton width="80%" height={10} />
          <Tag label={name.trim() || 'Tag name'} hue={getSwatchHue(color)} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, alignItems: 'flex-start', gap: spacing.sm, overflow: 'hidden' },
});
