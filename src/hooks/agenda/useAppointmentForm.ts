import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useAppointmentActions } from './useAppointmentActions';
import { useOverlaps } from './useOverlaps';
import { useProfessionalsQuery } from './useProfessionalsQuery';
import type { Appointment } from '../../api/appointments';
import type { ContactSummary } from '../../api/contacts';
import type { Professional } from '../../api/professionals';
import { getDefaultStart } from '../../lib/agenda/defaultStart';
import { createStartSchema } from '../../lib/agenda/startSchema';
import { SLOT_MINUTES } from '../../lib/agenda/timelineLayout';
import { notesSchema } from '../../lib/fieldSchemas';
import type { LocalDateTime } from '../../lib/localDates';
import { pickChangedFields } from '../../lib/pickChangedFields';
import { convertToInstant, convertToLocal } from '../../lib/timeZones';
import { useCompany } from '../session/useCompany';
import { useCompanyClock } from '../session/useCompanyClock';

export type ProfessionalChoice = Pick<Professional, 'id' | 'name'>;

export type AppointmentFormParams = {
  /** The appointment to edit. The other parameters prefill a new one. */
  appointment?: Appointment;
  contact?: ContactSummary;
  professional?: ProfessionalChoice;
  start?: LocalDateTime;
};

type Values = z.output<ReturnType<typeof createSchema>>;

function createSchema(timeZone: string) {
  return z.object({
    contact: z.custom<ContactSummary>(Boolean, 'Choose a contact.'),
    professional: z.custom<ProfessionalChoice>(Boolean, 'Choose a professional.'),
    start: createStartSchema(timeZone),
    durationMin: z.number(),
    notes: notesSchema,
  });
}

export function useAppointmentForm({ appointment, ...defaults }: AppointmentFormParams) {
  const company = useCompany();
  const { timeZone, localNow } = useCompanyClock();
  const { data: professionals } = useProfessionalsQuery();
  const { bookAppointment, editAppointment } = useAppointmentActions();
  const form = useForm<Values>({
    resolver: zodResolver(createSchema(timeZone)),
    defaultValues: appointment
      ? getFormValues(appointment, timeZone)
      : {
          contact: defaults.contact,
          professional: professionals?.length === 1 ? professionals[0] : defaults.professional,
          start: defaults.start ?? getDefaultStart(localNow.date, localNow),
          durationMin: SLOT_MINUTES,
          notes: '',
        },
  });
  const [professional, start, durationMin] = useWatch({
    control: form.control,
    name: ['professional', 'start', 'durationMin'],
  });
  const period = buildPeriod({ start, durationMin }, timeZone);
  const initialFields = appointment && buildFields(getFormValues(appointment, timeZone), timeZone);
  const overlaps = useOverlaps({
    ...period,
    id: appointment?.id,
    professional_id: professional?.id,
    status: period.start === initialFields?.start ? appointment?.status : undefined,
  });

  /** Resolves to false if the change could not be stored. */
  async function saveAppointment(values: Values): Promise<boolean> {
    const fields = buildFields(values, timeZone);
    if (appointment && initialFields) {
      const changes = pickChangedFields(initialFields, fields);
      return Object.keys(changes).length === 0 || editAppointment(appointment, changes);
    }
    return bookAppointment({
      ...fields,
      id: randomUUID(),
      version: 0,
      company_id: company.id,
      contact_id: values.contact.id,
      contact: values.contact,
      status: 'pending',
      confirmation_request: null,
      is_reschedule_requested: false,
    });
  }

  return { form, period, overlaps, saveAppointment };
}

function getFormValues(appointment: Appointment, timeZone: string): Values {
  return {
    contact: appointment.contact,
    professional: { id: appointment.professional_id, name: appointment.professional_name },
    start: convertToLocal(appointment.start, timeZone),
    durationMin: appointment.duration_min,
    notes: appointment.notes,
  };
}

function buildPeriod(values: Pick<Values, 'start' | 'durationMin'>, timeZone: string) {
  const start = convertToInstant(values.start, timeZone).toISOString();
  return { start, duration_min: values.durationMin };
}

function buildFields(values: Values, timeZone: string) {
  return {
    ...buildPeriod(values, timeZone),
    professional_id: values.professional.id,
    professional_name: values.professional.name,
    notes: values.notes,
  };
}
