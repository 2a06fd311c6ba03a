import { useQuery } from '@tanstack/react-query';

import { getProfessionalsQuery } from '../../api/professionals';
import { sortByName } from '../../lib/sortByName';
import { useApiClient } from '../session/useRuntime';

export function useProfessionals() {
  return useQuery({ ...getProfessionalsQuery(useApiClient()), select: sortByName });
}
