import type { UseQueryResult } from '@tanstack/react-query';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { ConnectionRow } from './ConnectionRow';
import { getFaultyConnections } from './connectionStatus';
import { FaultyConnectionCard } from './FaultyConnectionCard';
import type { Connection } from '../../api/connections';
import { useIsAdmin } from '../../hooks/session/useCurrentUser';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';
import { spacing } from '../../theme/tokens';
import { EmptyView } from '../../ui/EmptyView';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionLabel } from '../../ui/SectionLabel';
import { CardSection } from '../common/CardSection';
import { QueryFallback } from '../common/QueryFallback';

type Props = { query: UseQueryResult<Connection[]>; onAdd: () => void };

export function ConnectionList({ query, onAdd }: Props) {
  const isAdmin = useIsAdmin();
  const refreshProps = usePullToRefresh(query.refetch);
  const connections = query.data;

  if (connections === undefined) return <QueryFallback query={query} variant="cards" />;
  if (connections.length === 0) {
    return (
      <EmptyView
        icon={Plug}
        title="No connections yet"
        message={
          isAdmin
            ? 'Connect WhatsApp, Instagram, Messenger or your website, and customers’ messages arrive in the Inbox.'
            : 'An administrator can connect WhatsApp, Instagram, Messenger or your website.'
        }
        action={isAdmin ? { label: 'Connect a channel', icon: Plus, onPress: onAdd } : undefined}
      />
    );
  }

  const faultyConnections = getFaultyConnections(connections);
  const workingConnections = connections.filter(({ status }) => status === 'connected');

  return (
    <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
      {faultyConnections.length > 0 && (
        <View>
          <SectionLabel title="Needs attention" />
          <View style={styles.cards}>
            {faultyConnections.map((connection) => (
              <FaultyConnectionCard key={connection.id} connection={connection} />
            ))}
          </View>
        </View>
      )}
      {workingConnections.length > 0 && (
        <CardSection title="Working">
          {workingConnections.map((connection, index) => (
            <ConnectionRow key={connection.id} connection={connection} hasDivider={index > 0} />
          ))}
        </CardSection>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
