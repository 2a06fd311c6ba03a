import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { cursorPagination, type Page } from './pages';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type Deal = Schemas['DealRead'];
export type DealEvent = Schemas['DealEventRead'];
export type StageTotal = Schemas['StageTotal'];
export type DealFilter = Partial<Pick<Deal, 'stage_id' | 'owner_id' | 'contact_id'>>;

export function getDealListQuery(client: ApiClient, filter: DealFilter) {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.dealLists, filter],
    queryFn: async ({ pageParam: cursor, signal }): Promise<Page<Deal>> =>
      unwrapResponse(
        await client.GET('/deals', { params: { query: { ...filter, cursor } }, signal }),
      ),
    ...cursorPagination,
  });
}

export function getDealQuery(client: ApiClient, dealId: string) {
  const params = getDealParams(dealId);
  return queryOptions({
    queryKey: [...queryKeys.deal, dealId],
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/deals/{deal_id}', { params, signal })),
  });
}

export function getStageTotalsQuery(client: ApiClient, ownerId: string | undefined) {
  const query = { owner_id: ownerId };
  return queryOptions({
    queryKey: [...queryKeys.dealTotals, query],
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/deals/totals', { params: { query }, signal })).items,
  });
}

export function getDealParams(dealId: string) {
  return { path: { deal_id: dealId } };
}

export function matchesDealFilter(deal: Deal, filter: DealFilter): boolean {
  const fieldNames = ['stage_id', 'owner_id', 'contact_id'] as const;
  return fieldNames.every((name) => filter[name] === undefined || filter[name] === deal[name]);
}

/** The server's order: the deal that entered its stage last comes first. */
export function sortDeals(deals: Deal[]): Deal[] {
  return [...deals].sort(
    (first, second) => Date.parse(second.stage_entered_at) - Date.parse(first.stage_entered_at),
  );
}
