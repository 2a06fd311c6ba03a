import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';

import { getFaultyConnections } from './connectionStatus';
import { useConnectionsQuery } from '../../hooks/directory/useDirectory';
import { MoreCard } from '../more/MoreCard';

export function ConnectionsMoreCard() {
  const navigation = useNavigation();
  const { data: connections } = useConnectionsQuery();
  const faultyCount = getFaultyConnections(connections ?? []).length;

  return (
    <MoreCard
      icon={Plug}
      hue="cyan"
      title="Connections"
      figure={connections && formatFigure(connections.length, faultyCount)}
      isAlert={faultyCount > 0}
      onPress={() => navigation.navigate('Connections')}
    />
  );
}

function formatFigure(connectionCount: number, faultyCount: number): string {
  if (faultyCount > 0) return `${faultyCount} ${faultyCount === 1 ? 'needs' : 'need'} attention`;
  return connectionCount > 0 ? `${connectionCount} connected` : 'None yet';
}
