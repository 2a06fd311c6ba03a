import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { filterBySearch } from '../../lib/filterBySearch';
import { spacing } from '../../theme/tokens';
import { OptionSheet } from '../../ui/OptionSheet';
import { SearchField } from '../../ui/SearchField';
import { SelectField } from '../../ui/SelectField';
import { Typography } from '../../ui/Typography';
import { Hint } from '../common/Hint';

// A sheet renders all its rows at once.
const MAX_ROW_COUNT = 40;

type Props = {
  label: string;
  icon: LucideIcon;
  hint: string;
  options: Schemas['RegionOptionRead'][];
  value: string;
  error?: string;
  onChange: (value: string) => void;
};

export function RegionField({ label, icon, hint, options, value, error, onChange }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [search, setSearch] = useState('');
  const selected = options.find((option) => option.value === value);
  const matches = filterBySearch(
    selected ? [selected, ...options.filter((option) => option !== selected)] : options,
    search,
    (option) => `${option.label} ${option.detail} ${option.value}`,
  );
  const hiddenCount = matches.length - MAX_ROW_COUNT;

  return (
    <View>
      <SelectField
        label={label}
        icon={icon}
        value={selected ? `${selected.label} (${selected.detail})` : value}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <Hint text={hint} />
      <OptionSheet
        isOpen={isSheetOpen}
        isFullHeight
        title={label}
        header={<SearchField placeholder="Search" value={search} onChangeText={setSearch} />}
        options={matches
          .slice(0, MAX_ROW_COUNT)
          .map((option) => ({ ...option, subtitle: option.detail }))}
        value={value}
        emptyMessage="No matches"
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
        onClosed={() => setSearch('')}
      >
        {hiddenCount > 0 && (
          <Typography color="textHint" align="center" style={styles.hiddenCount}>
            Search to find {hiddenCount} more
          </Typography>
        )}
      </OptionSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  hiddenCount: { padding: spacing.lg },
});
