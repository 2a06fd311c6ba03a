import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { cursorPagination, type Page } from './pages';
import { queryKeys, transientQueryOptions } from './queryKeys';
import type { Schemas } from './types';

export type Contact = Schemas['ContactRead'];
export type ContactSummary = Schemas['ContactSummary'];

export function getContactListQuery(client: ApiClient, searchText = '') {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.contactLists, searchText],
    queryFn: async ({ pageParam: cursor, signal }): Promise<Page<Contact>> =>
      unwrapResponse(
        await client.GET('/contacts', { params: { query: { q: searchText, cursor } }, signal }),
      ),
    ...cursorPagination,
    ...(searchText && transientQueryOptions),
  });
}

export function getContactCountQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.contactCount,
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/contacts/count', { signal })).total_count,
  });
}

export function getContactQuery(client: ApiClient, contactId: string) {
  const params = getContactParams(contactId);
  return queryOptions({
    queryKey: [...queryKeys.contact, contactId],
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/contacts/{contact_id}', { params, signal })),
  });
}

/** Rejects with the code invalid_phone if `phone` is not a phone number. */
export async function fetchContactByPhone(client: ApiClient, phone: string) {
  return unwrapResponse(await client.GET('/contacts', { params: { query: { phone } } })).items[0];
}

export function getPhoneOwnerQuery(client: ApiClient, phone: string) {
  return queryOptions({
    queryKey: [...queryKeys.phoneOwner, phone],
    queryFn: async () => (await fetchContactByPhone(client, phone)) ?? null,
    ...transientQueryOptions,
  });
}

export async function setContactPhoto(
  client: ApiClient,
  { contactId, mediaId }: { contactId: string; mediaId: string | null },
): Promise<void> {
  const params = getContactParams(contactId);
  await client.PATCH('/contacts/{contact_id}', { params, body: { photo_media_id: mediaId } });
}

export async function fetchDeletionPreview(client: ApiClient, contactId: string) {
  const params = getContactParams(contactId);
  return unwrapResponse(await client.GET('/contacts/{contact_id}/deletion-preview', { params }));
}

export async function deleteContact(client: ApiClient, contactId: string): Promise<void> {
  await client.DELETE('/contacts/{contact_id}', { params: getContactParams(contactId) });
}

export async function startConversation(
  client: ApiClient,
  { contactId, connectionId }: { contactId: string; connectionId: string },
) {
  return unwrapResponse(
    await client.POST('/contacts/{contact_id}/conversations', {
      params: getContactParams(contactId),
      body: { connection_id: connectionId },
    }),
  );
}

export function getContactParams(contactId: string) {
  return { path: { contact_id: contactId } };
}
