import { createFakeServer, type FakeServer } from './createFakeServer';
import { defineRoute } from './defineRoute';
import type { Report } from '../../src/api/reports';
import { buildUser, USER_ID } from '../factories';
import { buildPeriodMetrics } from '../reportFactories';

const GENERATED_AT = new Date(2026, 0, 13, 10, 36).toISOString();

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
