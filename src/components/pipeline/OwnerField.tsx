import { useState } from 'react';
import { View } from 'react-native';

import { OwnerSheet } from './OwnerSheet';
import { useUsers } from '../../hooks/directory/useDirectory';
import { SelectField } from '../../ui/SelectField';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = { value: string; onChange: (ownerId: string) => void };

export function OwnerField({ value, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const owner = useUsers().find(({ id }) => id === value);
  return (
    <View>
      <SelectField
        label="Owner"
        value={owner?.name}
        leading={owner && <PersonAvatar person={owner} size={28} />}
        onPress={() => setIsOpen(true)}
      />
      <OwnerSheet
        isOpen={isOpen}
        ownerId={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
