import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { PairingCodeScreen } from './PairingCodeScreen';
import { buildConnection } from '../../../test/factories';
import { createConnectionServer } from '../../../test/fakeServer/connectionRoutes';
import { renderSignedIn } from '../../../test/render';

const connection = buildConnection({ channel: 'whatsapp_direct', status: 'pending' });

async function submitPhone(phone) {
  const server = createConnectionServer([connection]);
  await renderSignedIn(
    <PairingCodeScreen route={{ params: { connectionId: connection.id } }} />,
    server,
  );
  await userEvent.paste(screen.getByLabelText('WhatsApp number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Get a code' }));
  return server;
}

test('shows the code for the entered number', async () => {
  await submitPhone('415 555 0101');

  expect(await screen.findByText('K7QM-2XPD')).toBeOnTheScreen();
});

test('requires a number', async () => {
  await submitPhone(' ');

  expect(await screen.findByText('Enter the number of the phone to link.')).toBeOnTheScreen();
});

test('closes once the phone is linked', async () => {
  const server = await submitPhone('415 555 0101');
  await screen.findByText('K7QM-2XPD');

  const data = { ...connection, status: 'connected' };
  await act(async () => server.publishEvent({ type: 'connection.status', data }));

  await waitFor(() => expect(screen.queryByText('Link with a code')).not.toBeOnTheScreen());
});
