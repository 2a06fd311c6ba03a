import createClient from 'openapi-fetch';

import { fetchOrThrow, urls } from './servers';
import { type ApiClient, unwrapResponse } from '../../src/api/client';
import type { paths } from '../../src/api/schema';
import type { Schemas } from '../../src/api/types';

export const PASSWORD = 'ansero-demo';

export type TestUser = Schemas['UserRead'] & {
  /** Rejects unless the status is 2xx. The error's message has the status and the body. */
  api: ApiClient;
};

export async function createSession(email: string): Promise<Schemas['LoginResponse']> {
  const body = { email, password: PASSWORD };
  return unwrapResponse(await createApi().POST('/auth/login', { body }));
}

export async function loadUser(email: string): Promise<TestUser> {
  const { user, token } = await createSession(email);
  return { ...user, api: createApi(token) };
}

function createApi(token?: string): ApiClient {
  return createClient<paths>({
    baseUrl: urls.api,
    headers: { Authorization: token && `Bearer ${token}` },
    fetch: fetchOrThrow,
  });
}
