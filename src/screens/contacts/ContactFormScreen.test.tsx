import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ContactFormScreen } from './ContactFormScreen';
import { buildContact } from '../../../test/crmFactories';
import { createCrmServer, CRM_WRITE } from '../../../test/fakeServer/crmRoutes';
import { buildErrorResponse, defineRoute } from '../../../test/fakeServer/defineRoute';
import { listRequestBodies } from '../../../test/fakeServer/requests';
import { renderSignedIn } from '../../../test/render';
import { getContactListQuery } from '../../api/contacts';

async function submitNewContact(phone) {
  await userEvent.paste(screen.getByLabelText('Name'), 'Marina');
  await userEvent.paste(screen.getByLabelText('Phone'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Add contact' }));
}

test('sends only the edited field', async () => {
  const server = createCrmServer();
  await renderSignedIn(
    <ContactFormScreen route={{ params: { contact: buildContact() } }} />,
    server,
  );

  await userEvent.paste(screen.getByLabelText('Notes'), 'Prefers afternoons');
  await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  await waitFor(() =>
    expect(listRequestBodies(server, CRM_WRITE)).toEqual([{ notes: 'Prefers afternoons' }]),
  );
});

test('keeps the form open when the server refuses the phone', async () => {
  const server = createCrmServer();
  const refusePhone = () => buildErrorResponse(400, 'invalid_phone', { field: 'phone' });
  server.addRoutes([defineRoute('get', '/contacts', refusePhone)]);
  await renderSignedIn(<ContactFormScreen route={{ params: {} }} />, server);

  await submitNewContact('555-0142');

  expect(await screen.findByText(/Enter a complete phone number/)).toBeOnTheScreen();
  expect(listRequestBodies(server, CRM_WRITE)).toEqual([]);
});

test('offers a stored contact with the same phone while offline', async () => {
  const server = createCrmServer({ contacts: [buildContact({ phone: '+14155550142' })] });
  const { phone, runtime } = await renderSignedIn(
    <ContactFormScreen route={{ params: {} }} />,
    server,
  );
  await runtime.queryClient.fetchInfiniteQuery(getContactListQuery(runtime.client));
  await act(async () => phone.setAirplaneMode(true));

  await submitNewContact('(415) 555-0142');

  expect(await screen.findByRole('button', { name: /Marina Costa/ })).toBeOnTheScreen();
});
