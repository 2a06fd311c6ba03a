import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Professional } from '../../api/professionals';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';

type Props = {
  professionals: readonly Professional[];
  selectedId: string | undefined;
  onSelect: (professionalId: string | undefined) => void;
  /** When set, a Today button leads the row. */
  onTodayPress?: () => void;
};

export function ProfessionalFilter({ professionals, selectedId, onSelect, onTodayPress }: Props) {
  const options =
    professionals.length > 0 ? [{ id: undefined, name: 'All' }, ...professionals] : [];
  return (
    <ChipGroup isScrollable>
      {onTodayPress && <Chip label="Today" trailingIcon={Undo2} onPress={onTodayPress} />}
      {options.map(({ id, name }) => (
        <Chip
          key={id ?? name}
          role="radio"
          label={name}
          isSelected={id === selectedId}
          hasCheckmark={false}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipGroup>
  );
}
