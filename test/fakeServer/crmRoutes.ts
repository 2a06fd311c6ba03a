import { randomUUID } from 'node:crypto';

import { buildPage } from './coreRoutes';
import { createFakeServer } from './createFakeServer';
import { defineRoute } from './defineRoute';
import type { Contact } from '../../src/api/contacts';
import type { Deal } from '../../src/api/deals';
import type { Stage } from '../../src/api/stages';
import type { Schemas } from '../../src/api/types';
import { buildContactSummary, COMPANY_ID, USER_ID } from '../factories';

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

type CrmData = { contacts?: Contact[]; deals?: Deal[]; pageSize?: number };

export function createCrmServer({ contacts = [], deals = [], pageSize = 30 }: CrmData = {}) {
  function getPage<Item>(items: Item[], query: URLSearchParams) {
    const startIndex = Number(query.get('cursor'));
    const endIndex = startIndex + pageSize;
    const nextCursor = endIndex < items.length ? String(endIndex) : null;
    return { items: items.slice(startIndex, endIndex), next_cursor: nextCursor };
  }

  const server = createFakeServer();
  server.addRoutes([
    defineRoute('get', '/pipeline-stages', () => buildPage([newStage, wonStage])),
    defineRoute('get', '/contacts', ({ query }) => getPage(contacts, query)),
    defineRoute('get', '/contacts/count', () => ({ total_count: contacts.length })),
    defineRoute('post', '/contacts', ({ body }) => buildContact(body)),
    defineRoute('patch', '/contacts/{contact_id}', ({ id }) => buildContact({ id, version: 2 })),
    defineRoute('get', '/deals', ({ query }) =>
      getPage(
        deals.filter((deal) => deal.stage_id === query.get('stage_id')),
        query,
      ),
    ),
    defineRoute('get', '/deals/totals', () =>
      buildPage(
        deals.map(({ stage_id, value }) => ({ stage_id, deal_count: 1, total_value: value })),
      ),
    ),
    defineRoute('post', '/deals', ({ body }) => buildDeal(body as Partial<Deal>)),
    defineRoute('patch', '/deals/{deal_id}', ({ id, body }) =>
      buildDeal({
        ...deals.find((deal) => deal.id === id),
        ...(body as Partial<Deal>),
        version: 2,
      }),
    ),
  ]);
  const getWrittenBodies = () =>
    server.requests
      .filter(({ line }) => /^(POST|PATCH) \/(contacts|deals)/.test(line))
      .map(({ body }) => body);
  return { ...server, getWrittenBodies };
}
