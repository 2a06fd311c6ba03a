import type { User } from '../../api/users';
import { useUsers } from '../../hooks/directory/useDirectory';
import type { Option } from '../../ui/OptionRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { PersonAvatar } from '../common/PersonAvatar';
import { roleLabels } from '../common/roles';

type Props = {
  isOpen: boolean;
  ownerId: string;
  onSelect: (ownerId: string) => void;
  onClose: () => void;
};

export function OwnerSheet({ ownerId, ...sheetProps }: Props) {
  const users = useUsers().filter((user) => user.active || user.id === ownerId);
  return (
    <OptionSheet
      {...sheetProps}
      title="Owner"
      options={users.map(buildOwnerOption)}
      value={ownerId}
    />
  );
}

export function buildOwnerOption(user: User): Option<string> {
  return {
    value: user.id,
    label: user.name,
    subtitle: user.active ? roleLabels[user.role] : 'Disabled',
    leading: <PersonAvatar person={user} size={36} isMuted={!user.active} />,
  };
}
