import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type Professional = Schemas['ProfessionalRead'];

export function getProfessionalsQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.professionals,
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/professionals', { signal })).items,
  });
}
