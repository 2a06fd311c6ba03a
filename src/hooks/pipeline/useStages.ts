import { useQuery } from '@tanstack/react-query';

import { getStagesQuery, sortStages, type Stage } from '../../api/stages';
import { useApiClient } from '../session/useRuntime';

const NO_STAGES: Stage[] = [];

export function useStagesQuery() {
  return useQuery({ ...getStagesQuery(useApiClient()), select: sortStages });
}

/** In board order. Empty until the stages have loaded. */
export function useStages(): Stage[] {
  return useStagesQuery().data ?? NO_STAGES;
}
