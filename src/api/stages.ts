import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type Stage = Schemas['StageRead'];

export function getStagesQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.stages,
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/pipeline-stages', { signal })).items,
  });
}

export function sortStages(stages: Stage[]): Stage[] {
  return [...stages].sort((first, second) => first.position - second.position);
}

export function isOpenStage(stage: Stage): boolean {
  return !stage.is_won && !stage.is_lost;
}
