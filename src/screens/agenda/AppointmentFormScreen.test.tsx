import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { AppointmentFormScreen } from './AppointmentFormScreen';
import { buildAppointment, DR_OKAFOR } from '../../../test/agendaFactories';
import { buildContactSummary } from '../../../test/factories';
import {
  addAppointmentRoutes,
  APPOINTMENT_WRITE,
} from '../../../test/fakeServer/appointmentRoutes';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { listRequestBodies } from '../../../test/fakeServer/requests';
import { renderSignedIn } from '../../../test/render';

const appointment = buildAppointment({ start: '2037-03-06T14:30:00Z' });

async function renderForm(params) {
  const server = createFakeServer();
  addAppointmentRoutes(server, [appointment]);
  await renderSignedIn(<AppointmentFormScreen route={{ params }} />, server);
  return server;
}

test('shows an error at each missing field', async () => {
  await renderForm({});

  await userEvent.press(screen.getByRole('button', { name: 'Book appointment' }));

  expect(await screen.findByText('Choose a contact.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a professional.')).toBeOnTheScreen();
});

test('names the overlapping appointment and saves anyway', async () => {
  const contact = buildContactSummary({ name: 'Tom Becker' });
  const server = await renderForm({
    contact,
    professional: DR_OKAFOR,
    start: { date: '2037-03-06', time: '14:00' },
  });

  await userEvent.press(screen.getByRole('radio', { name: '45 min' }));
  await screen.findByText('Marina Costa, 14:30–15:00');
  await userEvent.press(screen.getByRole('button', { name: 'Save anyway' }));

  await waitFor(() =>
    expect(listRequestBodies(server, APPOINTMENT_WRITE)).toMatchObject([
      { contact_id: contact.id, duration_min: 45 },
    ]),
  );
});

test('sends only the edited field', async () => {
  const server = await renderForm({ appointment });

  fireEvent.changeText(screen.getByLabelText('Notes'), 'Bring the X-ray');
  await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  await waitFor(() =>
    expect(listRequestBodies(server, APPOINTMENT_WRITE)).toEqual([{ notes: 'Bring the X-ray' }]),
  );
});
