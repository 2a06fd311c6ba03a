import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';

import { QueryFallback } from '../../components/common/QueryFallback';
import { channelDetails } from '../../components/connections/channelDetails';
import { ConnectionDetails } from '../../components/connections/ConnectionDetails';
import { ConnectionManagement } from '../../components/connections/ConnectionManagement';
import { ConnectionSummary } from '../../components/connections/ConnectionSummary';
import { PairingSection } from '../../components/connections/PairingSection';
import { useConnectionsQuery } from '../../hooks/directory/useDirectory';
import { useIsAdmin } from '../../hooks/session/useCurrentUser';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackHeader } from '../../ui/StackHeader';

type Props = StaticScreenProps<{ connectionId: string }>;

export function ConnectionScreen({ route }: Props) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const query = useConnectionsQuery();
  const connection = query.data?.find(({ id }) => id === route.params.connectionId);

  if (!connection) {
    return (
      <Screen background="page">
        <StackHeader title="Connection" onBack={() => navigation.goBack()} />
        {query.data ? (
          <EmptyView
            icon={Archive}
            title="Connection archived"
            message="Its conversations are kept in the Inbox."
          />
        ) : (
          <QueryFallback query={query} variant="cards" />
        )}
      </Screen>
    );
  }

  const onEdit = isAdmin ? () => navigation.navigate('EditConnection', { connection }) : undefined;

  return (
    <Screen background="page">
      <StackHeader
        title={connection.label}
        subtitle={channelDetails[connection.channel].name}
        actions={
          onEdit && (
            <Button
              label="Edit"
              aria-label="Edit connection"
              variant="outlined"
              size="pill"
              onPress={onEdit}
            />
          )
        }
        onBack={() => navigation.goBack()}
      />
      <ScrollContent>
        <ConnectionSummary connection={connection} />
        {isAdmin && connection.channel === 'whatsapp_direct' && connection.status === 'pending' && (
          <PairingSection connectionId={connection.id} />
        )}
        <ConnectionDetails connection={connection} onEdit={onEdit} />
        {isAdmin && <ConnectionManagement connection={connection} />}
      </ScrollContent>
    </Screen>
  );
}
