import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type User = Schemas['UserRead'];

export function getUsersQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.users,
    queryFn: async ({ signal }) => unwrapResponse(await client.GET('/users', { signal })).items,
  });
}
