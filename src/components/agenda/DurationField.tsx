import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { formatMinutes } from '../../lib/agenda/periods';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { OptionSheet } from '../../ui/OptionSheet';
import { SectionLabel } from '../../ui/SectionLabel';

const COMMON_DURATIONS_MIN = [30, 45, 60];
const DURATIONS_MIN = [
  5, 10, 15, 20, 25, 30, 40, 45, 50, 60, 75, 90, 105, 120, 150, 180, 240, 300, 360, 480,
];
const options = DURATIONS_MIN.map((value) => ({ value, label: formatMinutes(value) }));

type Props = { value: number; onChange: (durationMin: number) => void };

export function DurationField({ value, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const isOther = !COMMON_DURATIONS_MIN.includes(value);

  return (
    <View>
      <SectionLabel title="Duration" isHeading={false} />
      <ChipGroup>
        {COMMON_DURATIONS_MIN.map((durationMin) => (
          <Chip
            key={durationMin}
            role="radio"
            label={formatMinutes(durationMin)}
            isSelected={durationMin === value}
            hasCheckmark={false}
            onPress={() => onChange(durationMin)}
          />
        ))}
        <Chip
          role="radio"
          label={isOther ? formatMinutes(value) : 'Other'}
          isSelected={isOther}
          hasCheckmark={false}
          trailingIcon={ChevronDown}
          onPress={() => setIsOpen(true)}
        />
      </ChipGroup>
      <OptionSheet
        isOpen={isOpen}
        title="Duration"
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
