import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys, transientQueryOptions } from './queryKeys';
import type { Schemas } from './types';

// Each save function creates the record when `id` is undefined.

export async function createUser(client: ApiClient, body: Schemas['UserCreate']) {
  return unwrapResponse(await client.POST('/users', { body }));
}

export async function updateUser(client: ApiClient, id: string, body: Schemas['UserUpdate']) {
  const params = { path: { user_id: id } };
  return unwrapResponse(await client.PATCH('/users/{user_id}', { params, body }));
}

export async function issuePasswordLink(
  client: ApiClient,
  userId: string,
  body: Schemas['PasswordLinkCreate'],
) {
  const params = { path: { user_id: userId } };
  return unwrapResponse(await client.POST('/users/{user_id}/password-links', { params, body }));
}

/** A link is a credential, so it is never stored and lasts only as long as its screen. */
export function getPasswordLinkQuery(client: ApiClient, userId: string) {
  return queryOptions({
    ...transientQueryOptions,
    staleTime: 'static',
    gcTime: 0,
    queryKey: [...queryKeys.passwordLink, userId],
    queryFn: () => issuePasswordLink(client, userId, { is_mailed: false }),
  });
}

export async function saveQueue(
  client: ApiClient,
  id: string | undefined,
  body: Schemas['QueueWrite'],
) {
  if (id) await client.PATCH('/queues/{queue_id}', { params: { path: { queue_id: id } }, body });
  else await client.POST('/queues', { body });
}

export async function deleteQueue(client: ApiClient, id: string, destinationId?: string) {
  const params = { path: { queue_id: id }, query: { destination_id: destinationId } };
  await client.DELETE('/queues/{queue_id}', { params });
}

export async function saveTag(
  client: ApiClient,
  id: string | undefined,
  body: Schemas['TagWrite'],
) {
  if (id) await client.PATCH('/tags/{tag_id}', { params: { path: { tag_id: id } }, body });
  else await client.POST('/tags', { body });
}

export async function deleteTag(client: ApiClient, id: string) {
  await client.DELETE('/tags/{tag_id}', { params: { path: { tag_id: id } } });
}

export async function saveStage(
  client: ApiClient,
  id: string | undefined,
  body: Schemas['StageCreate'],
) {
  if (id) await updateStage(client, id, body);
  else await client.POST('/pipeline-stages', { body });
}

export async function updateStage(client: ApiClient, id: string, body: Schemas['StageUpdate']) {
  await client.PATCH('/pipeline-stages/{stage_id}', { params: { path: { stage_id: id } }, body });
}

export async function deleteStage(client: ApiClient, id: string, destinationId?: string) {
  const params = { path: { stage_id: id }, query: { destination_id: destinationId } };
  await client.DELETE('/pipeline-stages/{stage_id}', { params });
}

export async function saveProfessional(
  client: ApiClient,
  id: string | undefined,
  body: Schemas['ProfessionalWrite'],
) {
  if (id) {
    const params = { path: { professional_id: id } };
    await client.PATCH('/professionals/{professional_id}', { params, body });
  } else {
    await client.POST('/professionals', { body });
  }
}

export async function archiveProfessional(client: ApiClient, id: string) {
  const params = { path: { professional_id: id } };
  await client.DELETE('/professionals/{professional_id}', { params });
}

export async function updateCompany(client: ApiClient, body: Schemas['CompanyUpdate']) {
  await client.PATCH('/company', { body });
}

export function getRegionOptionsQuery(client: ApiClient) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: queryKeys.regionOptions,
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/company/region-options', { signal })),
  });
}
