// The company's small collections. Each array is empty until its query has loaded.

import { useQuery } from '@tanstack/react-query';

import { type Connection, getConnectionsQuery } from '../../api/connections';
import { getQueuesQuery, type Queue } from '../../api/queues';
import { getTagsQuery, type Tag } from '../../api/tags';
import { getUsersQuery, type User } from '../../api/users';
import { sortByName } from '../../lib/sortByName';
import { useApiClient } from '../session/useRuntime';

const NO_ITEMS: never[] = [];

/** Includes disabled users, whose names remain in history. */
export function useUsersQuery() {
  return useQuery({ ...getUsersQuery(useApiClient()), select: sortByName });
}

export function useUsers(): User[] {
  return useUsersQuery().data ?? NO_ITEMS;
}

export function useQueuesQuery() {
  return useQuery({ ...getQueuesQuery(useApiClient()), select: sortByName });
}

export function useQueues(): Queue[] {
  return useQueuesQuery().data ?? NO_ITEMS;
}

export function useTagsQuery() {
  return useQuery({ ...getTagsQuery(useApiClient()), select: sortByName });
}

export function useTags(): Tag[] {
  return useTagsQuery().data ?? NO_ITEMS;
}

export function useConnectionsQuery() {
  return useQuery(getConnectionsQuery(useApiClient()));
}

export function useConnections(): Connection[] {
  return useConnectionsQuery().data ?? NO_ITEMS;
}
