import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { ChannelSheet } from '../../components/connections/ChannelSheet';
import { ConnectionList } from '../../components/connections/ConnectionList';
import { useConnectionsQuery } from '../../hooks/directory/useDirectory';
import { useIsAdmin } from '../../hooks/session/useCurrentUser';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';

export function ConnectionsScreen() {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const query = useConnectionsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const connections = query.data ?? [];
  const connectedCount = connections.filter(({ status }) => status === 'connected').length;

  return (
    <Screen background="page">
      <StackHeader
        title="Connections"
        subtitle={
          connections.length > 0
            ? `${connectedCount} of ${connections.length} connected`
            : undefined
        }
        actions={
          isAdmin && (
            <IconButton
              icon={Plus}
              label="Add connection"
              variant="primary"
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
        onBack={() => navigation.goBack()}
      />
      <ConnectionList query={query} onAdd={() => setIsSheetOpen(true)} />
      <ChannelSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={(channel) => navigation.navigate('NewConnection', { channel })}
      />
    </Screen>
  );
}
