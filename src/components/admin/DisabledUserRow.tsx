import { useNavigation } from '@react-navigation/native';

import { ActionRow } from './ActionRow';
import { updateUser } from '../../api/admin';
import type { User } from '../../api/users';
import { showErrorToast } from '../../hooks/common/showErrorToast';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useServerMutation } from '../../hooks/sync/useServerMutation';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = { user: User; hasDivider: boolean };

export function DisabledUserRow({ user, hasDivider }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const mutation = useServerMutation((client) => updateUser(client, user.id, { active: true }));

  function enableUser(): void {
    mutation.mutateAsync().then(
      () => showToast({ tone: 'success', title: `${user.name} can sign in again` }),
      (error: unknown) => showErrorToast(`Couldn’t enable ${user.name}`, error),
    );
  }

  return (
    <ActionRow
      leading={<PersonAvatar person={user} size={44} isMuted />}
      title={user.name}
      titleColor="textSecondary"
      subtitle={user.email}
      hasDivider={hasDivider}
      onPress={() => navigation.navigate('UserForm', { user })}
      actions={
        <Button
          label="Enable"
          aria-label={`Enable ${user.name}`}
          variant="tint"
          size="small"
          isBusy={mutation.isPending}
          isDisabled={!isOnline}
          onPress={enableUser}
        />
      }
    />
  );
}
