import { useIsAdmin, useIsSupervisor } from '../../hooks/session/useCurrentUser';
import { ConnectionCredentialsScreen } from '../../screens/connections/ConnectionCredentialsScreen';
import { ConnectionScreen } from '../../screens/connections/ConnectionScreen';
import { ConnectionsScreen } from '../../screens/connections/ConnectionsScreen';
import { EditConnectionScreen } from '../../screens/connections/EditConnectionScreen';
import { NewConnectionScreen } from '../../screens/connections/NewConnectionScreen';
import { PairingCodeScreen } from '../../screens/connections/PairingCodeScreen';
import { modalOptions } from '../screenOptions';

export const connectionScreens = {
  Connections: { screen: ConnectionsScreen, if: useIsSupervisor },
  Connection: { screen: ConnectionScreen, if: useIsSupervisor },
  NewConnection: { screen: NewConnectionScreen, options: modalOptions, if: useIsAdmin },
  EditConnection: { screen: EditConnectionScreen, options: modalOptions, if: useIsAdmin },
  PairingCode: { screen: PairingCodeScreen, options: modalOptions, if: useIsAdmin },
  ConnectionCredentials: {
    screen: ConnectionCredentialsScreen,
    options: modalOptions,
    if: useIsAdmin,
  },
};
