import { updateEmbeddedContact } from './embeddedContact';
import { type Appointment, type AppointmentFilter, matchesFilter } from '../../api/appointments';
import type { Message } from '../../api/messages';
import type { Professional } from '../../api/professionals';
import { queryKeys } from '../../api/queryKeys';
import { type ChangeEvent, getChangedMessage, getRemovedId } from '../../api/sync';
import { isOlderVersion, mapChanged, removeRecord, upsertRecord } from '../../lib/records';
import type { CacheWriter } from '../cacheWriter';

type ListUpdate = (items: Appointment[], filter: AppointmentFilter) => Appointment[];

export function applyAppointmentEvent(cache: CacheWriter, event: ChangeEvent): void {
  const updateList = getListUpdate(event);
  if (!updateList) return;
  cache.updateQueries<Appointment[]>(queryKeys.appointments, (items, [, filter]) =>
    updateList(items, filter as AppointmentFilter),
  );
}

function getListUpdate(event: ChangeEvent): ListUpdate | undefined {
  const message = getChangedMessage(event);
  if (message) {
    return (items) => mapChanged(items, (item) => updateConfirmationRequest(item, message));
  }
  switch (event.type) {
    case 'appointment.updated':
      return (items, filter) => storeAppointment(items, event.data, filter);
    case 'contact.updated':
      return (items) => mapChanged(items, (item) => updateEmbeddedContact(item, event.data));
    case 'professional.updated':
      return (items) => mapChanged(items, (item) => updateProfessionalName(item, event.data));
    default: {
      const removedId = getRemovedId(event, 'appointment.updated');
      return removedId ? (items) => removeRecord(items, removedId) : undefined;
    }
  }
}

function storeAppointment(
  items: Appointment[],
  appointment: Appointment,
  filter: AppointmentFilter,
): Appointment[] {
  if (matchesFilter(appointment, filter)) return upsertRecord(items, appointment);
  const isOutdated = items.some(
    (item) => item.id === appointment.id && isOlderVersion(appointment, item),
  );
  return isOutdated ? items : removeRecord(items, appointment.id);
}

function updateProfessionalName(appointment: Appointment, { id, name }: Professional): Appointment {
  const isOutdated = appointment.professional_id === id && appointment.professional_name !== name;
  return isOutdated ? { ...appointment, professional_name: name } : appointment;
}

function updateConfirmationRequest(appointment: Appointment, message: Message): Appointment {
  const { id, status, created_at, scheduled_for } = message;
  if (appointment.confirmation_request?.id !== id) return appointment;
  return { ...appointment, confirmation_request: { id, status, created_at, scheduled_for } };
}
