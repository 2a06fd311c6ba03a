import type { ApiClient } from './client';

export function isServerHealthy(client: ApiClient): Promise<boolean> {
  return client.GET('/health').then(
    ({ data }) => data?.status === 'ok',
    () => false,
  );
}
