// The company's small collections. Each is empty until it has loaded.

import { useQuery } from '@tanstack/react-query';

import { type Connection, getConnectionsQuery } from '../../api/connections';
import { getQueuesQuery, type Queue } from '../../api/queues';
import { getTagsQuery, type Tag } from '../../api/tags';
import { getUsersQuery, type User } from '../../api/users';
import { sortByName } from '../../lib/sortByName';
import { useApiClient } from '../session/useRuntime';

const NO_ITEMS: never[] = [];

/** Includes disabled users, whose names remain in history. */
export function useUsers(): User[] {
  return useQuery({ ...getUsersQuery(useApiClient()), select: sortByName }).data ?? NO_ITEMS;
}

export function useQueues(): Queue[] {
  return useQuery({ ...getQueuesQuery(useApiClient()), select: sortByName }).data ?? NO_ITEMS;
}

export function useTags(): Tag[] {
  return useQuery({ ...getTagsQuery(useApiClient()), select: sortByName }).data ?? NO_ITEMS;
}

export function useConnections(): Connection[] {
  return useQuery(getConnectionsQuery(useApiClient())).data ?? NO_ITEMS;
}
