import { act, screen, userEvent } from '@testing-library/react-native';

import { ContactsScreen } from './ContactsScreen';
import { buildContact } from '../../../test/crmFactories';
import { createCrmServer } from '../../../test/fakeServer/crmRoutes';
import { renderSignedIn } from '../../../test/render';

test('a contact that is added replaces the empty result of a matching search', async () => {
  const server = createCrmServer();
  await renderSignedIn(<ContactsScreen />, server);
  await userEvent.paste(screen.getByRole('searchbox'), 'joao');
  await screen.findByText('No matches');

  const data = buildContact({ name: 'João Pereira' });
  await act(async () => server.publishEvent({ type: 'contact.updated', data }));

  expect(await screen.findByText('João Pereira')).toBeOnTheScreen();
});

test('loads the next page of contacts', async () => {
  const contacts = [buildContact(), buildContact({ name: 'Tom Becker' })];

  await renderSignedIn(<ContactsScreen />, createCrmServer({ contacts, pageSize: 1 }));

  expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
});
