import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '../../api/client';
import { useRuntime } from '../session/useRuntime';

/** A write that needs the server's answer. It succeeds once the cache shows its result. */
export function useServerMutation<Result, Variables = void>(
  sendRequest: (client: ApiClient, variables: Variables) => Promise<Result>,
) {
  const { client, catchUp } = useRuntime();
  return useMutation({
    mutationFn: async (variables: Variables) => {
      const result = await sendRequest(client, variables);
      await catchUp();
      return result;
    },
  });
}
