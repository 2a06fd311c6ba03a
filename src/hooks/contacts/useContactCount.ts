import { useQuery } from '@tanstack/react-query';

import { getContactCountQuery } from '../../api/contacts';
import { useApiClient } from '../session/useRuntime';

export function useContactCount(): number | undefined {
  return useQuery(getContactCountQuery(useApiClient())).data;
}
