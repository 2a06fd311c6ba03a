import { useQuery } from '@tanstack/react-query';

import { useRuntime } from './useRuntime';
import { getUsersQuery, type User } from '../../api/users';

export function useCurrentUser(): User {
  const { client, session } = useRuntime();
  const { data: user } = useQuery({
    ...getUsersQuery(client),
    select: (users) => users.find(({ id }) => id === session.user.id),
  });
  return user ?? session.user;
}

/** True for administrators too. */
export function useIsSupervisor(): boolean {
  return useCurrentUser().role !== 'agent';
}

export function useIsAdmin(): boolean {
  return useCurrentUser().role === 'admin';
}
