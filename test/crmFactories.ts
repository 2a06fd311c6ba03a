import { randomUUID } from 'node:crypto';

import { buildContactSummary, COMPANY_ID, USER_ID } from './factories';
import type { Contact } from '../src/api/contacts';
import type { Deal } from '../src/api/deals';
import type { Stage } from '../src/api/stages';
import type { Schemas } from '../src/api/types';

function buildStage(name: string, position: number, fields: Partial<Stage> = {}): Stage {
  const defaults = { company_id: COMPANY_ID, color: '#64748b', is_won: false, is_lost: false };
  return { id: randomUUID(), name, position, ...defaults, ...fields };
}

export const newStage = buildStage('New', 0);
export const wonStage = buildStage('Won', 1, { is_won: true });

export function buildContact(fields: Partial<Contact> = {}): Contact {
  return {
    ...buildContactSummary(),
    company_id: COMPANY_ID,
    channel_handles: {},
    notes: '',
    created_at: new Date().toISOString(),
    ...fields,
  };
}

export function buildDeal(fields: Partial<Deal> = {}): Schemas['DealDetail'] {
  const contact = fields.contact ?? buildContactSummary();
  return {
    id: randomUUID(),
    version: 1,
    company_id: COMPANY_ID,
    contact_id: contact.id,
    contact,
    stage_id: newStage.id,
    title: 'Clear aligners',
    value: '4800.00',
    owner_id: USER_ID,
    notes: '',
    created_at: new Date().toISOString(),
    stage_entered_at: new Date().toISOString(),
    closed_at: null,
    history: [],
    ...fields,
  };
}
