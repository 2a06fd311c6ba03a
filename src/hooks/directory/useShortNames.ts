import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { MessagePreview } from '../../api/messages';
import { getUsersQuery } from '../../api/users';
import { buildShortNames, type ShortNames } from '../../lib/mentions';
import { useApiClient, useUserId } from '../session/useRuntime';

const NO_NAMES: ShortNames = {};

/** The result keeps its identity when a user changes in anything but name, such as presence. */
export function useShortNames(): ShortNames {
  const { data } = useQuery({ ...getUsersQuery(useApiClient()), select: buildShortNames });
  return useShallow((names: ShortNames) => names)(data ?? NO_NAMES);
}

export function useSenderNames(contactName: string) {
  const userId = useUserId();
  const shortNames = useShortNames();
  return useCallback(
    ({ direction, author_id }: Pick<MessagePreview, 'direction' | 'author_id'>) => {
      if (direction === 'in') return contactName;
      return author_id === userId ? 'You' : (shortNames[author_id ?? ''] ?? 'Your team');
    },
    [contactName, userId, shortNames],
  );
}
