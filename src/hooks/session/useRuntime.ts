import { useContext } from 'react';

import type { ApiClient } from '../../api/client';
import { RuntimeContext } from '../../providers/RuntimeProvider';
import type { Runtime } from '../../sync/runtime';

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider');
  return runtime;
}

export function useApiClient(): ApiClient {
  return useRuntime().client;
}

export function useUserId(): string {
  return useRuntime().session.user.id;
}
