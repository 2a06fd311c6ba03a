import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';

import { updateUser } from '../../api/admin';
import type { User } from '../../api/users';
import { useUserId } from '../../hooks/session/useRuntime';
import { CardRow } from '../../ui/CardRow';
import { CardSection } from '../common/CardSection';
import { RemoveButton } from '../common/RemoveButton';

type Props = { user: User; onDisabled: (successMessage: string) => void };

/** Renders nothing for the signed-in user, who changes their own password in Settings. */
export function UserAccessActions({ user, onDisabled }: Props) {
  const navigation = useNavigation();
  const isCurrentUser = useUserId() === user.id;
  if (isCurrentUser) return null;

  return (
    <>
      <CardSection title="Access">
        <CardRow
          icon={KeyRound}
          hue="orange"
          title="Send a password link"
          subtitle={
            user.has_password
              ? 'Lets them choose a new password'
              : 'They haven’t chosen a password yet'
          }
          hasChevron
          onPress={() => navigation.navigate('PasswordLink', { user })}
        />
      </CardSection>
      <RemoveButton
        verb="Disable"
        noun="user"
        name={user.name}
        message="They’ll be signed out at once, and their open conversations go back to the queue. You can enable them again later."
        sendRequest={(client) => updateUser(client, user.id, { active: false })}
        onRemoved={onDisabled}
      />
    </>
  );
}
