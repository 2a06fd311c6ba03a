import { randomUUID } from 'node:crypto';

import { buildPage } from './coreRoutes';
import type { FakeServer } from './createFakeServer';
import { buildErrorResponse, defineRoute } from './defineRoute';
import type { Appointment } from '../../src/api/appointments';
import type { Professional } from '../../src/api/professionals';
import { upsertRecord } from '../../src/lib/records';
import { buildContactSummary, COMPANY_ID } from '../factories';

export const DR_OKAFOR: Professional = {
  id: randomUUID(),
  company_id: COMPANY_ID,
  name: 'Dr. Okafor',
};
export const DR_YANG: Professional = { id: randomUUID(), company_id: COMPANY_ID, name: 'Dr. Yang' };

export function buildAppointment(
  fields: Partial<Appointment> & Pick<Appointment, 'start'>,
): Appointment {
  const contact = fields.contact ?? buildContactSummary();
  return {
    id: randomUUID(),
    version: 1,
    company_id: COMPANY_ID,
    contact_id: contact.id,
    contact,
    professional_id: DR_OKAFOR.id,
    professional_name: DR_OKAFOR.name,
    duration_min: 30,
    status: 'pending',
    notes: '',
    confirmation_request: null,
    is_reschedule_requested: false,
    ...fields,
  };
}

export function addAppointmentRoutes(server: FakeServer, seed: Appointment[]): void {
  let appointments = seed;

  function storeAppointment(appointment: Appointment) {
    appointments = upsertRecord(appointments, appointment);
    server.publishEvent({ type: 'appointment.updated', data: appointment });
    return { ...appointment, overlaps: [] };
  }

  function updateAppointment(id: string, fields: Partial<Appointment>) {
    const current = appointments.find((appointment) => appointment.id === id);
    if (!current) return buildErrorResponse(404, 'not_found');
    return storeAppointment({ ...current, ...fields, version: current.version + 1 });
  }

  server.addRoutes([
    defineRoute('get', '/professionals', () => buildPage([DR_OKAFOR, DR_YANG])),
    defineRoute('get', '/appointments', () => buildPage(appointments)),
    defineRoute('post', '/appointments', ({ body }) =>
      storeAppointment(buildAppointment({ ...body, id: body.id ?? randomUUID() })),
    ),
    defineRoute('patch', '/appointments/{appointment_id}', ({ id, body }) =>
      updateAppointment(id, body as Partial<Appointment>),
    ),
    defineRoute('post', '/appointments/{appointment_id}/request-confirmation', ({ id }) =>
      updateAppointment(id, {}),
    ),
  ]);
}

export function listAppointmentWrites(server: FakeServer): unknown[] {
  return server.requests
    .filter(({ line }) => /^(POST|PATCH) \/appointments/.test(line))
    .map(({ body }) => body);
}
