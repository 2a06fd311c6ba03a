import { act, screen, userEvent } from '@testing-library/react-native';

import { ConnectionScreen } from './ConnectionScreen';
import { buildConnection } from '../../../test/factories';
import { createConnectionServer } from '../../../test/fakeServer/connectionRoutes';
import { renderSignedIn } from '../../../test/render';
import type { Connection } from '../../api/connections';

const unlinkedPhone = buildConnection({ channel: 'whatsapp_direct', status: 'pending' });

async function renderConnection(connection: Connection) {
  const server = createConnectionServer([connection]);
  await renderSignedIn(
    <ConnectionScreen route={{ params: { connectionId: connection.id } }} />,
    server,
  );
  return server;
}

test('warns about a missing default queue', async () => {
  await renderConnection(buildConnection({ default_queue_id: null }));

  expect(await screen.findByText('No default queue')).toBeOnTheScreen();
});

test('shows the snippet of a web chat connection', async () => {
  await renderConnection(buildConnection({ id: 'chat-1', channel: 'webchat' }));

  const snippet =
    '<script src="https://ansero.test/webchat/widget.js" data-connection="chat-1" async></script>';
  expect(await screen.findByText(snippet)).toBeOnTheScreen();
});

test('removes the QR code once the phone is linked', async () => {
  const server = await renderConnection(unlinkedPhone);
  await screen.findByLabelText('QR code for WhatsApp');

  const data: Connection = { ...unlinkedPhone, status: 'connected' };
  act(() => server.publishEvent({ type: 'connection.status', data }));

  await screen.findByText('Connected');
  expect(screen.queryByLabelText('QR code for WhatsApp')).toBeNull();
});

test('archives a connection after confirmation', async () => {
  await renderConnection(buildConnection());

  await userEvent.press(await screen.findByRole('button', { name: 'Archive connection' }));
  await userEvent.press(screen.getByRole('button', { name: 'Archive' }));

  expect(await screen.findByText('Main line archived')).toBeOnTheScreen();
});
