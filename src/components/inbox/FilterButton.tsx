import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChannelFilterGroup } from './ChannelFilterGroup';
import { FilterGroup } from './FilterGroup';
import { type FilterOption, toggleOption } from './filters';
import { useFilterOptions } from './useFilterOptions';
import type { InboxFilters } from '../../api/conversations';
import { formatCount } from '../../lib/formatCount';
import { controlSize, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';

type Props = { filters: InboxFilters; onChange: (filters: InboxFilters) => void };

/** Opens a sheet in which a selection takes effect only when it is applied. */
export function FilterButton({ filters, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const [selection, setSelection] = useState(filters);
  const appliedCount = useFilterOptions(filters).selectedOptions.length;
  const { groups, selectedOptions } = useFilterOptions(selection);
  const selectedCount = selectedOptions.length;
  const groupProps = {
    filters: selection,
    onToggle: (option: FilterOption) => setSelection(toggleOption(selection, option)),
  };

  function openSheet(): void {
    setSelection(filters);
    setIsOpen(true);
  }

  function applyFilters(newFilters: InboxFilters): void {
    setIsOpen(false);
    onChange(newFilters);
  }

  const footer = (
    <View style={styles.footer}>
      <Button label="Clear all" variant="neutral" onPress={() => applyFilters({})} />
      <Button
        label={selectedCount > 0 ? `Apply ${formatCount(selectedCount, 'filter')}` : 'Apply'}
        onPress={() => applyFilters(selection)}
        style={styles.applyButton}
      />
    </View>
  );

  return (
    <>
      <IconButton
        icon={ListFilter}
        label={appliedCount > 0 ? `Filters, ${appliedCount} applied` : 'Filters'}
        variant={appliedCount > 0 ? 'tint' : 'neutral'}
        shape="square"
        size={controlSize.search}
        badgeCount={appliedCount}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title="Filters" footer={footer} onClose={() => setIsOpen(false)}>
        <FilterGroup title="Status" options={groups.status} {...groupProps} />
        <ChannelFilterGroup title="Channel" options={groups.channel} {...groupProps} />
        <FilterGroup title="Queue" options={groups.queue} {...groupProps} />
        <FilterGroup title="Agent" options={groups.agent} collapsedCount={3} {...groupProps} />
        <FilterGroup title="Tag" options={groups.tag} {...groupProps} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, flexDirection: 'row', gap: spacing.cardGap },
  applyButton: { flex: 1 },
});
