import { act, screen, userEvent } from '@testing-library/react-native';

import { ConnectionsScreen } from './ConnectionsScreen';
import { buildConnection } from '../../../test/factories';
import { createConnectionServer } from '../../../test/fakeServer/connectionRoutes';
import { renderSignedIn } from '../../../test/render';

const failedConnection = buildConnection({
  status: 'error',
  error: 'the access token has expired',
});

test('shows a status change as it happens', async () => {
  const server = createConnectionServer([buildConnection()]);
  await renderSignedIn(<ConnectionsScreen />, server);
  await screen.findByText('1 of 1 connected');

  act(() => server.publishEvent({ type: 'connection.status', data: failedConnection }));

  expect(await screen.findByText('The access token has expired.')).toBeOnTheScreen();
  expect(screen.getByText('0 of 1 connected')).toBeOnTheScreen();
});

test('moves a reconnected connection to Working', async () => {
  await renderSignedIn(<ConnectionsScreen />, createConnectionServer([failedConnection]));

  await userEvent.press(await screen.findByRole('button', { name: 'Reconnect' }));

  expect(await screen.findByText('Main line reconnected')).toBeOnTheScreen();
  expect(screen.queryByText('Needs attention')).toBeNull();
});

test('offers a supervisor neither adding nor reconnecting', async () => {
  await renderSignedIn(
    <ConnectionsScreen />,
    createConnectionServer([failedConnection], 'supervisor'),
  );

  await screen.findByText('Error');

  expect(screen.queryByRole('button', { name: /Reconnect|Add connection/ })).toBeNull();
});
