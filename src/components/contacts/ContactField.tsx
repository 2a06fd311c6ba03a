import { useState } from 'react';
import { View } from 'react-native';

import { ContactPickerSheet } from './ContactPickerSheet';
import type { ContactSummary } from '../../api/contacts';
import { SelectField } from '../../ui/SelectField';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = {
  value: ContactSummary | null | undefined;
  error?: string;
  isDisabled?: boolean;
  onChange: (contact: ContactSummary) => void;
};

export function ContactField({ value, error, isDisabled, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <SelectField
        label="Contact"
        value={value?.name}
        placeholder="Choose a contact"
        leading={value && <PersonAvatar person={value} size={28} />}
        error={error}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <ContactPickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} onSelect={onChange} />
    </View>
  );
}
