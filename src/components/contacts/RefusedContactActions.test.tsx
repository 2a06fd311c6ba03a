import { act, screen, userEvent } from '@testing-library/react-native';

import {
  addAppointmentRoutes,
  buildAppointment,
  listAppointmentWrites,
} from '../../../test/fakeServer/appointmentRoutes';
import {
  buildContact,
  buildDeal,
  createCrmServer,
  newStage,
} from '../../../test/fakeServer/crmRoutes';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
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
  expect(server.getWrittenBodies()).toEqual([]);
});

test('gives the notes, the deal and the appointment to the existing contact', async () => {
  const server = await renderRefusedContact();

  await userEvent.press(screen.getByLabelText('Use Marina Costa'));

  await screen.findByText('Everything is sent');
  expect(server.getWrittenBodies()).toMatchObject([
    { notes: 'Prefers afternoons\nMet at the fair' },
    { contact_id: existingContact.id },
  ]);
  expect(listAppointmentWrites(server)).toMatchObject([{ contact_id: existingContact.id }]);
});

test('adds the contact without its phone, and then its deal', async () => {
  const server = await renderRefusedContact();

  await userEvent.press(screen.getByLabelText('Add without phone'));

  await screen.findByText('Everything is sent');
  expect(server.getWrittenBodies()).toMatchObject([
    { id: contact.id, phone: null },
    { contact_id: contact.id },
  ]);
});
