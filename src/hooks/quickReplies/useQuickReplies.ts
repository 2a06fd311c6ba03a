import { useQuery } from '@tanstack/react-query';

import { getQuickRepliesQuery } from '../../api/quickReplies';
import { useApiClient } from '../session/useRuntime';

export function useQuickReplies() {
  return useQuery(getQuickRepliesQuery(useApiClient()));
}
