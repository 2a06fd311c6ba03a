import { useQuery } from '@tanstack/react-query';

import { getProfessionalsQuery } from '../../api/professionals';
import { sortByName } from '../../lib/sortByName';
import { useApiClient } from '../session/useRuntime';

export function useProfessionalsQuery() {
  return useQuery({ ...getProfessionalsQuery(useApiClient()), select: sortByName });
}
