import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { FilterChip } from './FilterChip';
import { type FilterOption, isOptionSelected } from './filters';
import type { InboxFilters } from '../../api/conversations';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { SectionLabel } from '../../ui/SectionLabel';

export type FilterGroupProps = {
  title: string;
  options: FilterOption[];
  filters: InboxFilters;
  onToggle: (option: FilterOption) => void;
};

type Props = FilterGroupProps & { collapsedCount?: number };

export function FilterGroup({ title, options, filters, onToggle, collapsedCount = 8 }: Props) {
  const [isExpanded, setIsExpanded] = useState(options.length <= collapsedCount + 1);
  if (options.length === 0) return null;

  const visibleOptions = options.filter(
    (option, index) => isExpanded || index < collapsedCount || isOptionSelected(filters, option),
  );
  const hiddenCount = options.length - visibleOptions.length;

  return (
    <View>
      <SectionLabel title={title} />
      <ChipGroup>
        {visibleOptions.map((option) => (
          <FilterChip
            key={option.key}
            option={option}
            isSelected={isOptionSelected(filters, option)}
            onPress={() => onToggle(option)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={`${hiddenCount} more`}
            trailingIcon={ChevronDown}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </View>
  );
}
