import { createFakeServer, type FakeServer } from './createFakeServer';
import { defineRoute } from './defineRoute';
import type { Metrics, Report } from '../../src/api/reports';
import { buildUser, USER_ID } from '../factories';

const GENERATED_AT = new Date(2026, 0, 13, 10, 36).toISOString();

export function buildPeriodMetrics(fields: Partial<Metrics> = {}): Report['previous'] {
  return {
    first_date: '2026-01-07',
    last_date: '2026-01-13',
    opened_count: 0,
    resolved_count: 0,
    first_response_count: 0,
    average_first_response_seconds: null,
    resolution_count: 0,
    average_resolution_seconds: null,
    rating_count: 0,
    average_rating: null,
    ...fields,
  };
}

/** Every period has `reportFields`. The waiting count follows the server's conversations. */
export function createReportServer(reportFields: Partial<Report> = {}): FakeServer {
  const server = createFakeServer({ user: buildUser({ id: USER_ID, role: 'supervisor' }) });
  const countStatuses = () => ({
    generated_at: GENERATED_AT,
    open_count: 0,
    waiting_count: server.data.conversations.filter(({ status }) => status === 'waiting').length,
    resolved_today_count: 0,
  });
  server.addRoutes([
    defineRoute('get', '/reports', () => ({
      ...countStatuses(),
      ...buildPeriodMetrics(),
      previous: buildPeriodMetrics(),
      rating_distribution: [],
      volume: [],
      agents: [],
      queues: [],
      channels: [],
      ...reportFields,
    })),
    defineRoute('get', '/reports/live', () => ({
      ...countStatuses(),
      online_agents: [{ ...server.data.user, last_seen_at: GENERATED_AT }],
      away_count: 0,
      queues: [],
    })),
  ]);
  return server;
}
