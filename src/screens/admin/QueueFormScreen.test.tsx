import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { QueueFormScreen } from './QueueFormScreen';
import { buildQueue } from '../../../test/factories';
import { createAdminServer } from '../../../test/fakeServer/adminRoutes';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { listWrites } from '../../../test/fakeServer/requests';
import { renderSignedIn } from '../../../test/render';

const user = userEvent.setup();
const queue = buildQueue({ name: 'Sales' });
const destination = buildQueue({ name: 'Billing' });

async function renderRenamedQueue() {
  const server = createAdminServer({ queues: [queue, destination] });
  await renderSignedIn(<QueueFormScreen route={{ params: { queue } }} />, server);
  await user.paste(screen.getByLabelText('Name'), 'After sales');
  return server;
}

async function confirmDeletion() {
  await user.press(screen.getByRole('button', { name: 'Delete queue' }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));
}

const waitUntilClosed = () =>
  waitFor(() => expect(screen.queryByText('Edit queue')).not.toBeOnTheScreen());

test('renaming sends no members', async () => {
  const server = await renderRenamedQueue();

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitUntilClosed();
  expect(listWrites(server).map(({ body }) => body)).toEqual([{ name: 'After sales' }]);
});

test('deleting closes an edited form without asking to discard', async () => {
  await renderRenamedQueue();

  await confirmDeletion();

  await waitUntilClosed();
  expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
});

test('a queue in use is deleted once a destination is chosen', async () => {
  const server = await renderRenamedQueue();
  server.failNextRequest(/DELETE/, buildErrorResponse(409, 'destination_required'));
  await confirmDeletion();
  await screen.findByText(/This queue is in use/);

  await user.press(screen.getByRole('button', { name: /Before deleting, move to/ }));
  await user.press(await screen.findByRole('radio', { name: 'Billing' }));
  await waitFor(() => expect(screen.queryByRole('radio')).not.toBeOnTheScreen());
  await confirmDeletion();

  await waitUntilClosed();
  expect(listWrites(server).map(({ query }) => query.get('destination_id'))).toEqual([
    destination.id,
  ]);
});
