import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type Tag = Schemas['TagRead'];

export function getTagsQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.tags,
    queryFn: async ({ signal }) => unwrapResponse(await client.GET('/tags', { signal })).items,
  });
}
