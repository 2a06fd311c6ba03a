import { buildPage } from './coreRoutes';
import { createFakeServer } from './createFakeServer';
import { defineRoute } from './defineRoute';
import type { Contact } from '../../src/api/contacts';
import type { Deal } from '../../src/api/deals';
import { buildContact, buildDeal, newStage, wonStage } from '../crmFactories';

export const CRM_WRITE = /^(POST|PATCH) \/(contacts|deals)/;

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
  return server;
}
