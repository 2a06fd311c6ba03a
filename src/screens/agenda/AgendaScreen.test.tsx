import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { AgendaScreen } from './AgendaScreen';
import { buildAppointment, DR_YANG } from '../../../test/agendaFactories';
import { buildCompany, buildContactSummary, buildMessage } from '../../../test/factories';
import { pickDateOrTime } from '../../../test/fakeDateTimePicker';
import {
  addAppointmentRoutes,
  APPOINTMENT_WRITE,
} from '../../../test/fakeServer/appointmentRoutes';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { listRequestBodies } from '../../../test/fakeServer/requests';
import { renderSignedIn } from '../../../test/render';

// New York's clocks go forward on the Sunday after this Friday.
const FRIDAY = '2037-03-06';
const appointment = buildAppointment({ start: `${FRIDAY}T19:30:00Z` });
const BLOCK_LABEL = 'Marina Costa, 14:30–15:00, Dr. Okafor';

async function renderAgenda(appointments = [appointment]) {
  const server = createFakeServer({ company: buildCompany({ timezone: 'America/New_York' }) });
  addAppointmentRoutes(server, appointments);
  const { phone } = await renderSignedIn(
    <AgendaScreen route={{ params: { date: FRIDAY } }} />,
    server,
  );
  await screen.findByLabelText('Book 09:00');
  return { server, phone };
}

async function pressLabels(...labels) {
  for (const label of labels) await userEvent.press(await screen.findByLabelText(label));
}

test('hides the appointments of other professionals', async () => {
  const contact = buildContactSummary({ name: 'Tom Becker' });
  await renderAgenda([
    appointment,
    buildAppointment({ start: appointment.start, contact, professional_id: DR_YANG.id }),
  ]);

  await pressLabels('Dr. Yang');

  expect(screen.getByText('Tom Becker')).toBeOnTheScreen();
  expect(screen.queryByText('Marina Costa')).toBeNull();
});

test('shows an appointment that crosses midnight on the next day too', async () => {
  await renderAgenda([buildAppointment({ start: '2037-03-07T04:30:00Z', duration_min: 60 })]);

  await pressLabels('Saturday 7 March, booked');

  expect(screen.getByLabelText(/Fri 23:30–Sat 00:30/)).toBeOnTheScreen();
});

test('removes an appointment that a colleague moves to another week', async () => {
  const { server } = await renderAgenda();
  const data = { ...appointment, version: 2, start: '2037-03-20T19:30:00Z' };

  act(() => server.publishEvent({ type: 'appointment.updated', data }));

  await waitFor(() => expect(screen.queryAllByText('Marina Costa')).toHaveLength(0));
});

test('keeps the local time when rescheduling across a daylight-saving change', async () => {
  const { server } = await renderAgenda();

  await pressLabels(
    `${BLOCK_LABEL}, Pending`,
    'Reschedule',
    'A week later',
    'Move to Fri 13 Mar, 14:30',
  );

  await waitFor(() =>
    expect(listRequestBodies(server, APPOINTMENT_WRITE)).toEqual([
      { start: '2037-03-13T18:30:00.000Z' },
    ]),
  );
});

test('refuses a time that the daylight-saving change skips', async () => {
  await renderAgenda();
  await pressLabels(`${BLOCK_LABEL}, Pending`, 'Reschedule');

  await pickDateOrTime(/^Date,/, '2037-03-08');
  await pickDateOrTime(/^Time,/, '02:30');

  expect(screen.getByText(/clocks go forward/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pick a new date or time')).toBeDisabled();
});

test('shows an offline move in a week that is not on the phone', async () => {
  const { phone } = await renderAgenda();
  act(() => phone.setAirplaneMode(true));

  await pressLabels(`${BLOCK_LABEL}, Pending`, 'Reschedule', 'A week later', /^Move to/);

  expect(await screen.findByLabelText(`${BLOCK_LABEL}, Rescheduled`)).toBeOnTheScreen();
  expect(screen.getByText(/only your own changes/)).toBeOnTheScreen();
});

test('undoes a queued status change that the server refuses', async () => {
  const { server, phone } = await renderAgenda();
  act(() => phone.setAirplaneMode(true));
  await pressLabels(`${BLOCK_LABEL}, Pending`, 'Confirm');
  await screen.findByLabelText(`${BLOCK_LABEL}, Confirmed`);
  server.failNextRequest(/^PATCH/, buildErrorResponse(409, 'conflict'));

  act(() => phone.setAirplaneMode(false));

  expect(await screen.findByLabelText(`${BLOCK_LABEL}, Pending`)).toBeOnTheScreen();
});

test('asks the customer to confirm the day before', async () => {
  const { server } = await renderAgenda();
  await pressLabels(`${BLOCK_LABEL}, Pending`, 'Ask to confirm');

  await userEvent.press(await screen.findByText('Thu 5 Mar, 14:30'));

  await waitFor(() =>
    expect(listRequestBodies(server, APPOINTMENT_WRITE)).toEqual([{ timing: 'day_before' }]),
  );
});

test('reports a confirmation request that fails to deliver', async () => {
  const message = buildMessage({ conversation_id: 'conversation', status: 'failed' });
  const { server } = await renderAgenda([
    { ...appointment, confirmation_request: { ...message, status: 'sending' } },
  ]);
  await pressLabels(`${BLOCK_LABEL}, Pending`);

  act(() => server.publishEvent({ type: 'message.status', data: message }));

  expect(await screen.findByText('The request to confirm wasn’t delivered.')).toBeOnTheScreen();
});
