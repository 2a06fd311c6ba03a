import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';

import { getConnectionsQuery } from '../../api/connections';
import { QueryFallback } from '../../components/common/QueryFallback';
import { channelDetails } from '../../components/connections/channelDetails';
import { ConnectionDetails } from '../../components/connections/ConnectionDetails';
import { ConnectionManagement } from '../../components/connections/ConnectionManagement';
import { ConnectionSummary } from '../../components/connections/ConnectionSummary';
import { PairingSection } from '../../components/connections/PairingSection';
import { useIsAdmin } from '../../hooks/session/useCurrentUser';
import { useApiClient } from '../../hooks/session/useRuntime';
import { EmptyView } from '../../ui/EmptyView';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackHeader } from '../../ui/StackHeader';

type Props = StaticScreenProps<{ connectionId: string }>;

export function ConnectionScreen({ route }: Props) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const query = useQuery(getConnectionsQuery(useApiClient()));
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
        actions={onEdit && <IconButton icon={Pencil} label="Edit connection" onPress={onEdit} />}
        onBack={() => navigation.goBack()}
      />
      <ScrollContent>
        <ConnectionSummary connection={connection} />
        {isAdmin && connection.channel === 'whatsapp_direct' && (
          <PairingSection connection={connection} />
        )}
        <ConnectionDetails connection={connection} onEdit={onEdit} />
        {isAdmin && <ConnectionManagement connection={connection} />}
      </ScrollContent>
    </Screen>
  );
}
