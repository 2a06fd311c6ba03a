import { type ApiClient, unwrapResponse } from './client';
import type { Schemas } from './types';

export async function createSession(client: ApiClient, body: Schemas['LoginRequest']) {
  return unwrapResponse(await client.POST('/auth/login', { body }));
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.POST('/auth/logout');
}
