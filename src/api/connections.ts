import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys, transientQueryOptions } from './queryKeys';
import type { Schemas } from './types';

const QR_CODE_REFRESH_INTERVAL_MS = 4_000;

export type Channel = Schemas['Channel'];
export type Connection = Schemas['ConnectionRead'];

export function getConnectionsQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.connections,
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/connections', { signal })).items,
  });
}

export function getConnectionSetupQuery(client: ApiClient) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: queryKeys.connectionSetup,
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/connections/setup', { signal })),
  });
}

export function getQrCodeQuery(client: ApiClient, id: string) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: [...queryKeys.qrCode, id],
    // A code expires within seconds, so a cached one is never shown again.
    gcTime: 0,
    refetchInterval: QR_CODE_REFRESH_INTERVAL_MS,
    queryFn: async ({ signal }) =>
      unwrapResponse(
        await client.GET('/connections/{connection_id}/qr-code', { params: getParams(id), signal }),
      ),
  });
}

export async function createConnection(client: ApiClient, body: Schemas['ConnectionCreate']) {
  return unwrapResponse(await client.POST('/connections', { body }));
}

export async function updateConnection(
  client: ApiClient,
  id: string,
  body: Schemas['ConnectionUpdate'],
) {
  await client.PATCH('/connections/{connection_id}', { params: getParams(id), body });
}

export async function reconnectAccount(
  client: ApiClient,
  id: string,
  credentials?: Schemas['Credentials'],
) {
  const options = { params: getParams(id), body: { credentials } };
  return unwrapResponse(await client.POST('/connections/{connection_id}/reconnect', options));
}

export async function requestPairingCode(client: ApiClient, id: string, phone: string) {
  const options = { params: getParams(id), body: { phone } };
  return unwrapResponse(await client.POST('/connections/{connection_id}/pairing-code', options));
}

export async function archiveConnection(client: ApiClient, id: string) {
  await client.DELETE('/connections/{connection_id}', { params: getParams(id) });
}

function getParams(id: string) {
  return { path: { connection_id: id } };
}
