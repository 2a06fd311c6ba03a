import { useQuery } from '@tanstack/react-query';

import { useRuntime } from './useRuntime';
import { type Company, getCompanyQuery } from '../../api/company';

export function useCompany(): Company {
  const { client, session } = useRuntime();
  return useQuery(getCompanyQuery(client)).data ?? session.company;
}
