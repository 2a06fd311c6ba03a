import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';

export const MAX_RATING = 5;

export function getContactRatingsQuery(client: ApiClient, contactId: string) {
  const params = { query: { contact_id: contactId } };
  return queryOptions({
    queryKey: [...queryKeys.ratings, contactId],
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/ratings', { params, signal })).items,
  });
}
