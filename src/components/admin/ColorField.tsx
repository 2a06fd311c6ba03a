import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { swatches } from '../../theme/swatches';
import { controlSize, getHitSlop, radius } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { SectionLabel } from '../../ui/SectionLabel';
import { Touchable } from '../../ui/Touchable';

export const DEFAULT_COLOR = swatches[1].color;

type Props = { value: string; onChange: (color: string) => void };

export function ColorField({ value, onChange }: Props) {
  return (
    <View>
      <SectionLabel title="Colour" />
      <View role="radiogroup" aria-label="Colour" style={styles.row}>
        {swatches.map(({ color, label }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={label}
            aria-checked={color === value}
            hitSlop={getHitSlop(controlSize.action)}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value && <Icon icon={Check} color="onPrimary" strokeWidth={3} />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: {
    width: controlSize.action,
    height: controlSize.action,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
