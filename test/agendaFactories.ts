import { randomUUID } from 'node:crypto';

import { buildContactSummary, COMPANY_ID } from './factories';
import type { Appointment } from '../src/api/appointments';
import type { Professional } from '../src/api/professionals';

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
