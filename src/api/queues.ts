import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type Queue = Schemas['QueueRead'];

export function getQueuesQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.queues,
    queryFn: async ({ signal }) => unwrapResponse(await client.GET('/queues', { signal })).items,
  });
}
