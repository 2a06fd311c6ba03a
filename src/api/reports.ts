import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type LivePanel = Schemas['LivePanelRead'];
export type Report = Schemas['ReportRead'];
export type ReportPeriod = Schemas['ReportPeriod'];
export type Metrics = Omit<Schemas['ChannelMetrics'], 'channel'>;

// Midnight, first responses and "last seen" change the figures without triggering a refresh.
const pollingOptions = { staleTime: 10_000, refetchInterval: 60_000 };

export function getReportQuery(client: ApiClient, period: ReportPeriod) {
  return queryOptions({
    queryKey: [...queryKeys.report, period],
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/reports', { params: { query: { period } }, signal })),
    ...pollingOptions,
  });
}

export function getLivePanelQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.livePanel,
    queryFn: async ({ signal }) => unwrapResponse(await client.GET('/reports/live', { signal })),
    ...pollingOptions,
  });
}
