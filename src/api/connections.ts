import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type Connection = Schemas['ConnectionRead'];

export function getConnectionsQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.connections,
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/connections', { signal })).items,
  });
}
