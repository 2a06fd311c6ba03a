import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { UserFormScreen } from './UserFormScreen';
import { buildUser, QUEUE_ID } from '../../../test/factories';
import { createAdminServer } from '../../../test/fakeServer/adminRoutes';
import type { FakeServer } from '../../../test/fakeServer/createFakeServer';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { listWrites } from '../../../test/fakeServer/requests';
import { renderSignedIn } from '../../../test/render';

const user = userEvent.setup();

async function submitNewUser(server: FakeServer, password = 'correct horse') {
  await renderSignedIn(<UserFormScreen route={{ params: undefined }} />, server);
  await user.paste(screen.getByLabelText('Name'), 'Iris Moreno');
  await user.paste(screen.getByLabelText('E-mail'), ' Iris@Example.com ');
  await user.paste(screen.getByLabelText('Password'), password);
  await screen.findByRole('checkbox', { name: 'Reception' });
  await user.press(screen.getByRole('button', { name: 'Create user' }));
}

test('creates a user in the only queue and closes the form', async () => {
  const server = createAdminServer();

  await submitNewUser(server);

  await waitFor(() => expect(screen.queryByText('New user')).not.toBeOnTheScreen());
  expect(listWrites(server).map(({ body }) => body)).toEqual([
    {
      name: 'Iris Moreno',
      email: 'iris@example.com',
      password: 'correct horse',
      role: 'agent',
      queue_ids: [QUEUE_ID],
    },
  ]);
});

test.each([
  ['duplicate_email', 'email', 'E-mail', 'Someone already uses this e-mail address.'],
  ['weak_password', 'password', 'Password', 'This password is too easy to guess.'],
] as const)('shows %s at its field and keeps the input', async (code, field, label, message) => {
  const server = createAdminServer();
  server.failNextRequest(/POST \/users/, buildErrorResponse(409, code, { field }));

  await submitNewUser(server);

  expect(await screen.findByHintText(message)).toHaveAccessibleName(label);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Iris Moreno');
});

test.each([
  ['short', 'seven77', 'Use at least 8 characters.'],
  ['over-long', 'é'.repeat(37), 'This password is too long. Choose a shorter one.'],
])('refuses a %s password without a request', async (_, password, message) => {
  const server = createAdminServer();

  await submitNewUser(server, password);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(listWrites(server)).toEqual([]);
});

test('sends only the edited fields of an existing user', async () => {
  const colleague = buildUser({ name: 'Cleo Diaz', role: 'agent' });
  const server = createAdminServer({ colleagues: [colleague] });
  await renderSignedIn(<UserFormScreen route={{ params: { user: colleague } }} />, server);

  await user.press(screen.getByRole('radio', { name: /Supervisor/ }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(screen.queryByText('Edit user')).not.toBeOnTheScreen());
  expect(listWrites(server).map(({ body }) => body)).toEqual([{ role: 'supervisor' }]);
});
