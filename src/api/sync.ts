import { type ApiClient, unwrapResponse } from './client';
import type { Schemas } from './types';

export type ChangeEvent = Schemas['ChangeEvent'];
export type ServerFrame = Schemas['ServerFrame'];
export type ClientFrame = Schemas['ClientFrame'];

export async function fetchChanges(client: ApiClient, cursor?: string, position?: string) {
  return unwrapResponse(await client.GET('/sync', { params: { query: { cursor, position } } }));
}

/** The id of the record that the event removes, if its updates are announced as entityType. */
export function getRemovedId(event: ChangeEvent, entityType: Schemas['EventType']) {
  const isRemoval = event.type === 'entity.removed' && event.data.entity_type === entityType;
  return isRemoval ? event.data.id : undefined;
}

export function getChangedMessage({ type, data }: ChangeEvent): Schemas['MessageRead'] | undefined {
  return type === 'message.new' || type === 'message.status' || type === 'message.updated'
    ? data
    : undefined;
}
