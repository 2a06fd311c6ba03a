import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getPasswordLinkQuery } from '../../api/admin';
import type { User } from '../../api/users';
import { PasswordLinkDetails } from '../../components/admin/PasswordLinkDetails';
import { QueryFallback } from '../../components/common/QueryFallback';
import { useApiClient } from '../../hooks/session/useRuntime';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';

type Props = StaticScreenProps<{ user: User; isNewUser?: boolean }>;

export function PasswordLinkScreen({ route }: Props) {
  const { user, isNewUser = false } = route.params;
  const navigation = useNavigation();
  const query = useQuery(getPasswordLinkQuery(useApiClient(), user.id));

  return (
    <Screen background="page">
      <StackHeader variant="close" title="Password link" onBack={() => navigation.goBack()} />
      {query.data ? (
        <PasswordLinkDetails user={user} link={query.data} isAlreadyMailed={isNewUser} />
      ) : (
        <QueryFallback query={query} variant="cards" />
      )}
      <Footer>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </Footer>
    </Screen>
  );
}
