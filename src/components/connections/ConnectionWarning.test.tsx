import { act, screen, waitFor } from '@testing-library/react-native';

import { ConnectionWarning } from './ConnectionWarning';
import { buildConnection, CONNECTION_ID } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { renderSignedIn } from '../../../test/render';

test('warns until the connection works again', async () => {
  const server = createFakeServer({ connections: [buildConnection({ status: 'error' })] });
  await renderSignedIn(<ConnectionWarning connectionId={CONNECTION_ID} />, server);
  const warning = await screen.findByText('Main line isn’t connected. Replies may not arrive.');

  act(() => server.publishEvent({ type: 'connection.status', data: buildConnection() }));

  await waitFor(() => expect(warning).not.toBeOnTheScreen());
});

test('says that an archived connection takes no replies', async () => {
  const server = createFakeServer({ connections: [] });

  await renderSignedIn(<ConnectionWarning connectionId={CONNECTION_ID} />, server);

  expect(await screen.findByText(/This connection was archived/)).toBeOnTheScreen();
});
