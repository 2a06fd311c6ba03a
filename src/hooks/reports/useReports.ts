// A screen that is mounted but not visible keeps its data and requests nothing.

import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getLivePanelQuery, getReportQuery, type ReportPeriod } from '../../api/reports';
import { useIsScreenActive } from '../common/useIsScreenActive';
import { useApiClient } from '../session/useRuntime';

/** The previous period's data stays while `period` loads, so that the scroll offset is kept. */
export function useReport(period: ReportPeriod) {
  const { data, error, isPaused, isPlaceholderData, refetch } = useQuery({
    ...getReportQuery(useApiClient(), period),
    enabled: useIsScreenActive(),
    placeholderData: keepPreviousData,
  });
  const isUnavailable = isPlaceholderData && isPaused;
  return { data: isUnavailable ? undefined : data, error, isPaused, isPlaceholderData, refetch };
}

export function useLivePanel() {
  return useQuery({ ...getLivePanelQuery(useApiClient()), enabled: useIsScreenActive() });
}
