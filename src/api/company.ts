import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type Company = Schemas['CompanyRead'];

export function getCompanyQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.company,
    queryFn: async ({ signal }) => unwrapResponse(await client.GET('/company', { signal })),
  });
}
