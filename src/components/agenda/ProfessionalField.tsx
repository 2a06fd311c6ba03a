import { useState } from 'react';

import type { ProfessionalChoice } from '../../hooks/agenda/useAppointmentForm';
import { useProfessionalsQuery } from '../../hooks/agenda/useProfessionalsQuery';
import { OptionSheet } from '../../ui/OptionSheet';
import { SelectField } from '../../ui/SelectField';

type Props = {
  value: ProfessionalChoice | undefined;
  error?: string;
  onChange: (professional: ProfessionalChoice | undefined) => void;
};

export function ProfessionalField({ value, error, onChange }: Props) {
  const { data: professionals } = useProfessionalsQuery();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label="Professional"
        value={value?.name}
        placeholder="Choose a professional"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Professional"
        options={professionals?.map(({ id, name }) => ({ value: id, label: name })) ?? []}
        value={value?.id}
        emptyMessage={
          professionals
            ? 'No professionals yet. An administrator can add them in Team admin.'
            : 'The professionals haven’t loaded yet. Check your connection.'
        }
        onSelect={(selectedId) => onChange(professionals?.find(({ id }) => id === selectedId))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
