import { randomUUID } from 'node:crypto';

import { buildPage } from './coreRoutes';
import type { FakeServer } from './createFakeServer';
import { buildErrorResponse, defineRoute } from './defineRoute';
import type { Appointment } from '../../src/api/appointments';
import { upsertRecord } from '../../src/lib/records';
import { buildAppointment, DR_OKAFOR, DR_YANG } from '../agendaFactories';

export const APPOINTMENT_WRITE = /^(POST|PATCH) \/appointments/;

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
