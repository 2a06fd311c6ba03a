import { FilterChip } from './FilterChip';
import { toggleOption } from './filters';
import { useFilterOptions } from './useFilterOptions';
import type { InboxFilters } from '../../api/conversations';
import { ChipGroup } from '../../ui/ChipGroup';
import { Divider } from '../../ui/Divider';

type Props = { filters: InboxFilters; onChange: (filters: InboxFilters) => void };

export function ActiveFilters({ filters, onChange }: Props) {
  const { selectedOptions } = useFilterOptions(filters);
  if (selectedOptions.length === 0) return null;

  return (
    <>
      <ChipGroup isScrollable>
        {selectedOptions.map((option) => (
          <FilterChip
            key={option.key}
            option={option}
            onRemove={() => onChange(toggleOption(filters, option))}
          />
        ))}
      </ChipGroup>
      <Divider />
    </>
  );
}
