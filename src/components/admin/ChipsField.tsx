import type { ReactNode } from 'react';
import { View } from 'react-native';

import { toggleItem } from '../../lib/toggleItem';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { Hint } from '../common/Hint';

type Props<Item> = {
  label: string;
  hint: string;
  items: Item[];
  selectedIds: string[];
  renderLeading?: (item: Item) => ReactNode;
  onChange: (selectedIds: string[]) => void;
};

export function ChipsField<Item extends { id: string; name: string }>({
  label,
  hint,
  items,
  selectedIds,
  renderLeading,
  onChange,
}: Props<Item>) {
  return (
    <View>
      <SectionLabel title={label} />
      <ChipGroup>
        {items.map((item) => (
          <Chip
            key={item.id}
            label={item.name}
            leading={renderLeading?.(item)}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => onChange(toggleItem(selectedIds, item.id))}
          />
        ))}
      </ChipGroup>
      <Hint text={hint} />
    </View>
  );
}
