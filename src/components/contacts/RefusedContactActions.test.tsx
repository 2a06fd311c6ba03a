import { act, screen, userEvent } from '@testing-library/react-native';

import { buildAppointment } from '../../../test/agendaFactories';
import { buildContact, buildDeal, newStage } from '../../../test/crmFactories';
import {
  addAppointmentRoutes,
  APPOINTMENT_WRITE,
} from '../../../test/fakeServer/appointmentRoutes';
import { createCrmServer, CRM_WRITE } from '../../../test/fakeServer/crmRoutes';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { listRequestBodies } from '../../../test/fakeServer/requests';
import { renderSignedIn } from '../../../test/render';
import { UnsentScreen } from '../../screens/sync/UnsentScreen';

const existingContact = buildContact({ notes: 'Prefers afternoons' });
const contact = buildContact({ name: 'Marina', notes: 'Met at the fair' });

/** A new contact with a deal and an appointment, all queued offline. The server refuses its phone. */
async function renderRefusedContact() {
  const server = createCrmServer({ contacts: [existingContact] });
  addAppointmentRoutes(server, []);
  const { runtime, phone } = await renderSignedIn(<UnsentScreen />, server);
  await act(async () => phone.setAirplaneMode(true));
  const appointment = buildAppointment({ contact, start: '2037-03-06T19:30:00Z' });
  for (const operation of [
    { type: 'createContact', payload: contact },
    { type: 'createDeal', payload: { deal: buildDeal({ contact }), stage: newStage } },
    { type: 'createAppointment', payload: { appointment } },
  ]) {
    await act(() => runtime.sender.enqueueOperation(operation));
  }
  server.failNextRequest(/^POST \/contacts/, buildErrorResponse(409, 'duplicate_phone'));
  await act(async () => phone.setAirplaneMode(false));
  await screen.findByLabelText('Use Marina Costa');
  return server;
}

test('holds back the deal and the appointment of a refused contact', async () => {
  const server = await renderRefusedContact();

  expect(screen.getAllByText('Waits until the contact is added.')).toHaveLength(2);
  expect(listRequestBodies(server, CRM_WRITE)).toEqual([]);
});

test('gives the notes, the deal and the appointment to the existing contact', async () => {
  const server = await renderRefusedContact();

  await userEvent.press(screen.getByLabelText('Use Marina Costa'));

  await screen.findByText('Everything is sent');
  expect(listRequestBodies(server, CRM_WRITE)).toMatchObject([
    { notes: 'Prefers afternoons\nMet at the fair' },
    { contact_id: existingContact.id },
  ]);
  expect(listRequestBodies(server, APPOINTMENT_WRITE)).toMatchObject([
    { contact_id: existingContact.id },
  ]);
});

test('adds the contact without its phone, and then its deal', async () => {
  const server = await renderRefusedContact();

  await userEvent.press(screen.getByLabelText('Add without phone'));

  await screen.findByText('Everything is sent');
  expect(listRequestBodies(server, CRM_WRITE)).toMatchObject([
    { id: contact.id, phone: null },
    { contact_id: contact.id },
  ]);
});
