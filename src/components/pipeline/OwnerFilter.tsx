import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildOwnerOption } from './OwnerSheet';
import { useUsers } from '../../hooks/directory/useDirectory';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { getFirstName } from '../../lib/getFirstName';
import { Chip } from '../../ui/Chip';
import { OptionSheet } from '../../ui/OptionSheet';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = { ownerId: string | undefined; onChange: (ownerId: string | undefined) => void };

const everyoneOption = { value: null, label: 'Everyone', icon: UsersRound };

export function OwnerFilter({ ownerId, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const currentUser = useCurrentUser();
  // Disabled users stay in the list, so that their deals can be found and handed over.
  const users = [currentUser, ...useUsers().filter(({ id }) => id !== currentUser.id)];
  const owner = users.find(({ id }) => id === ownerId);

  return (
    <View>
      <Chip
        label={owner ? getFirstName(owner.name) : everyoneOption.label}
        aria-label={`Filter by owner, ${owner?.name ?? everyoneOption.label}`}
        leading={owner && <PersonAvatar person={owner} size={24} />}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Show deals of"
        options={[everyoneOption, ...users.map(buildOwnerOption)]}
        value={ownerId ?? null}
        onSelect={(selectedId) => onChange(selectedId ?? undefined)}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 130 },
});
