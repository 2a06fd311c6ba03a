import type { Appointment, ConfirmationTiming } from '../../api/appointments';
import { formatDayAndTime } from '../../lib/agenda/periods';
import type { Operation } from '../../sync/operations/operations';
import { showToast } from '../../ui/toast';
import { useCompany } from '../session/useCompany';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

const statusToastTitles = {
  pending: 'Appointment reopened',
  confirmed: 'Appointment confirmed',
  cancelled: 'Appointment cancelled',
  done: 'Marked as done',
};

/** Each action queues its write and resolves to whether the write was stored. */
export function useAppointmentActions() {
  const { timezone } = useCompany();
  const enqueueOperation = useEnqueueOperation();

  async function enqueueWithToast(operation: Operation, title: string, result: Appointment) {
    const isStored = await enqueueOperation(operation);
    const detail = `${result.contact.name} · ${formatDayAndTime(result.start, timezone)}`;
    // Only the server knows whether the customer can be reached.
    const tone = operation.type === 'requestConfirmation' ? 'info' : 'success';
    if (isStored) showToast({ tone, title, detail });
    return isStored;
  }

  function updateAppointment(
    appointment: Appointment,
    changes: Partial<Appointment>,
    title: string,
  ) {
    // Only editAppointment keeps typed text after a refusal.
    const type = changes.notes ? 'editAppointment' : 'updateAppointment';
    return enqueueWithToast({ type, payload: { appointment, changes } }, title, {
      ...appointment,
      ...changes,
    });
  }

  return {
    bookAppointment: (appointment: Appointment) =>
      enqueueWithToast(
        { type: 'createAppointment', payload: { appointment } },
        'Appointment booked',
        appointment,
      ),
    editAppointment: (appointment: Appointment, changes: Partial<Appointment>) =>
      updateAppointment(appointment, changes, 'Appointment saved'),
    rescheduleAppointment: (appointment: Appointment, start: string) =>
      updateAppointment(appointment, { start }, 'Appointment moved'),
    setStatus: (appointment: Appointment, status: keyof typeof statusToastTitles) =>
      updateAppointment(appointment, { status }, statusToastTitles[status]),
    deleteAppointment: (appointment: Appointment) =>
      enqueueWithToast(
        { type: 'deleteAppointment', payload: { appointment } },
        'Appointment deleted',
        appointment,
      ),
    requestConfirmation: (appointment: Appointment, timing: ConfirmationTiming) =>
      enqueueWithToast(
        { type: 'requestConfirmation', payload: { appointment, timing } },
        timing === 'now' ? 'Asking to confirm' : 'Asking to confirm the day before',
        appointment,
      ),
  };
}
