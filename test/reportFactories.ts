import type { Metrics, Report } from '../src/api/reports';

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
