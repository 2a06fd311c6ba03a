import { applyQueueToEmbeddedContact } from './optimisticContacts';
import type { Appointment } from '../../api/appointments';
import type { QueueItem } from '../operations/operations';

/** The result also holds every other appointment that the queue changes, so callers filter it. */
export function applyQueueToAppointments(
  appointments: Appointment[],
  items: QueueItem[],
): Appointment[] {
  const appointmentsById = new Map(
    appointments.map((appointment) => [appointment.id, appointment]),
  );

  function mergeChanges(snapshot: Appointment, changes: Partial<Appointment>): void {
    const current = appointmentsById.get(snapshot.id) ?? snapshot;
    appointmentsById.set(snapshot.id, { ...current, ...changes });
  }

  for (const item of items.filter(({ state }) => state !== 'failed')) {
    switch (item.type) {
      case 'createAppointment':
        mergeChanges(item.payload.appointment, {});
        break;
      case 'editAppointment':
      case 'updateAppointment':
        mergeChanges(item.payload.appointment, addImpliedChanges(item.payload.changes));
        break;
      case 'requestConfirmation':
        mergeChanges(item.payload.appointment, {
          confirmation_request: {
            id: item.id,
            status: 'queued',
            created_at: item.createdAt,
            scheduled_for: null,
          },
          is_reschedule_requested: false,
        });
        break;
      case 'deleteAppointment':
        appointmentsById.delete(item.payload.appointment.id);
        break;
    }
  }
  return [...appointmentsById.values()].map((appointment) =>
    applyQueueToEmbeddedContact(appointment, items),
  );
}

function addImpliedChanges(changes: Partial<Appointment>): Partial<Appointment> {
  if (changes.status === 'confirmed') return { ...changes, is_reschedule_requested: false };
  if (!changes.start) return changes;
  return {
    status: 'rescheduled',
    confirmation_request: null,
    is_reschedule_requested: false,
    ...changes,
  };
}
