import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';

import { AppointmentButtons } from './AppointmentButtons';
import { AppointmentSummary } from './AppointmentSummary';
import { AskToConfirmSheet } from './AskToConfirmSheet';
import { ConfirmationNotice } from './ConfirmationNotice';
import { RescheduleForm } from './RescheduleForm';
import { type Appointment, isAppointmentOpen } from '../../api/appointments';
import { useAppointmentActions } from '../../hooks/agenda/useAppointmentActions';
import { useCompany } from '../../hooks/session/useCompany';
import { formatDayAndTime, formatTimeRange } from '../../lib/agenda/periods';
import { formatLocalDate, type LocalDateTime } from '../../lib/localDates';
import { convertToLocal, getTimeZoneLabel } from '../../lib/timeZones';
import { Dialog } from '../../ui/Dialog';
import { Sheet } from '../../ui/Sheet';
import { useDeferredAction } from '../../ui/useDeferredAction';

type Step = 'details' | 'reschedule' | 'ask' | 'cancel';

type Props = {
  /** The sheet is open while this is defined. */
  appointment: Appointment | undefined;
  onClose: () => void;
  /** Set by the Agenda, which follows an appointment to its new time. */
  onMove?: (start: LocalDateTime) => void;
};

export function AppointmentSheet({ appointment: openAppointment, onClose, onMove }: Props) {
  const navigation = useNavigation();
  const { timezone } = useCompany();
  const { setStatus, rescheduleAppointment } = useAppointmentActions();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [step, setStep] = useState<Step>('details');
  // The last open appointment is kept for the closing animation.
  const [appointment, setAppointment] = useState(openAppointment);
  if (openAppointment && openAppointment !== appointment) setAppointment(openAppointment);
  if (!openAppointment && step !== 'details') setStep('details');
  if (!appointment) return null;

  const openStep = openAppointment && step;
  const summary = `${appointment.contact.name} · ${formatDayAndTime(appointment.start, timezone)}`;
  const timeParts = [
    formatTimeRange(appointment, timezone),
    getTimeZoneLabel(timezone, appointment.start),
  ];

  function runAfterClosing(action: () => void) {
    deferAction(action);
    onClose();
  }

  const changeStatus = (status: Parameters<typeof setStatus>[1]) => {
    void setStatus(appointment, status);
    onClose();
  };

  const moveAppointment = (start: string) => {
    void rescheduleAppointment(appointment, start);
    onClose();
    onMove?.(convertToLocal(start, timezone));
  };

  const openContact = () => navigation.navigate('Contact', { contactId: appointment.contact_id });
  const openForm = () =>
    navigation.navigate('AppointmentForm', { appointment, isFromAgenda: onMove !== undefined });

  return (
    <>
      <Sheet
        isOpen={openStep === 'details'}
        title={formatLocalDate(convertToLocal(appointment.start, timezone).date, 'EEEE d MMMM')}
        subtitle={timeParts.filter(Boolean).join(' · ')}
        onClose={onClose}
        onClosed={runDeferredAction}
      >
        <AppointmentSummary
          appointment={appointment}
          onContactPress={() => runAfterClosing(openContact)}
        />
        {isAppointmentOpen(appointment) && <ConfirmationNotice appointment={appointment} />}
        <AppointmentButtons
          appointment={appointment}
          handlers={{
            confirm: () => changeStatus('confirmed'),
            complete: () => changeStatus('done'),
            reopen: () => changeStatus('pending'),
            ask: () => setStep('ask'),
            reschedule: () => setStep('reschedule'),
            cancel: () => setStep('cancel'),
            edit: () => runAfterClosing(openForm),
          }}
        />
      </Sheet>
      <Sheet
        isOpen={openStep === 'reschedule'}
        title="Reschedule"
        subtitle={summary}
        onClose={onClose}
      >
        <RescheduleForm appointment={appointment} onSubmit={moveAppointment} />
      </Sheet>
      <AskToConfirmSheet isOpen={openStep === 'ask'} appointment={appointment} onClose={onClose} />
      <Dialog
        isOpen={openStep === 'cancel'}
        icon={CalendarX}
        title="Cancel appointment?"
        message={`${summary}. The customer isn’t told automatically.`}
        confirmLabel="Yes, cancel"
        cancelLabel="Keep it"
        isDestructive
        onClose={onClose}
        onConfirm={() => void setStatus(appointment, 'cancelled')}
      />
    </>
  );
}
