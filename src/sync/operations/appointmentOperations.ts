import { defineOperation } from './defineOperation';
import type { Appointment, ConfirmationTiming } from '../../api/appointments';
import { type ApiClient, unwrapResponse } from '../../api/client';
import type { ChangeEvent } from '../../api/sync';

/** Each payload holds the appointment, so that a list into which it moves can show it offline. */
type Payload = { appointment: Appointment };
type UpdatePayload = Payload & { changes: Partial<Appointment> };

/** An appointment follows the write that creates its contact. */
function getPartition({ appointment }: Payload): string {
  return appointment.contact_id;
}

function getParams(appointment: Appointment) {
  return { path: { appointment_id: appointment.id } };
}

function buildEvents(result: { data?: Appointment; response: Response }): ChangeEvent[] {
  return [{ type: 'appointment.updated', data: unwrapResponse(result) }];
}

async function sendUpdate(client: ApiClient, { appointment, changes }: UpdatePayload) {
  const { contact_id, professional_id, start, duration_min, status, notes } = changes;
  const body = { contact_id, professional_id, start, duration_min, status, notes };
  const params = getParams(appointment);
  return buildEvents(await client.PATCH('/appointments/{appointment_id}', { params, body }));
}

function describeAppointment({ contact, professional_name, notes }: Appointment): string {
  return `${contact.name} with ${professional_name}\n${notes}`.trim();
}

export const appointmentOperations = {
  createAppointment: defineOperation<Payload>({
    actionLabel: 'book the appointment',
    getPartition,
    getTypedText: ({ appointment }) => describeAppointment(appointment),
    send: async (client, { appointment }) => {
      const { id, contact_id, professional_id, start, duration_min, notes } = appointment;
      const body = { id, contact_id, professional_id, start, duration_min, notes };
      return buildEvents(await client.POST('/appointments', { body }));
    },
  }),

  editAppointment: defineOperation<UpdatePayload>({
    actionLabel: 'save the appointment',
    getPartition,
    getTypedText: ({ appointment, changes }) => describeAppointment({ ...appointment, ...changes }),
    send: sendUpdate,
  }),

  updateAppointment: defineOperation<UpdatePayload>({
    actionLabel: 'update the appointment',
    getPartition,
    send: sendUpdate,
  }),

  deleteAppointment: defineOperation<Payload>({
    actionLabel: 'delete the appointment',
    getPartition,
    send: async (client, { appointment }) => {
      await client.DELETE('/appointments/{appointment_id}', { params: getParams(appointment) });
    },
  }),

  requestConfirmation: defineOperation<Payload & { timing: ConfirmationTiming }>({
    actionLabel: 'ask to confirm the appointment',
    getPartition,
    send: async (client, { appointment, timing }) => {
      const request = { params: getParams(appointment), body: { timing } };
      return buildEvents(
        await client.POST('/appointments/{appointment_id}/request-confirmation', request),
      );
    },
  }),
};
