import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { min } from 'date-fns/min';
import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import type { ReportPeriod } from '../../api/reports';
import { QueryFallback } from '../../components/common/QueryFallback';
import { StatusCard } from '../../components/common/StatusCard';
import { LiveSection } from '../../components/reports/LiveSection';
import { PeriodHeading } from '../../components/reports/PeriodHeading';
import { PeriodReport } from '../../components/reports/PeriodReport';
import { StatusCountsPanel } from '../../components/reports/StatusCountsPanel';
import { useLivePanel, useReport } from '../../hooks/reports/useReports';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';
import { formatTime } from '../../lib/formatTime';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackHeader } from '../../ui/StackHeader';

const PERIOD_HEADING_INDEX = 2;

export function ReportsScreen() {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<ReportPeriod>('7d');
  const reportQuery = useReport(period);
  const panelQuery = useLivePanel();
  const refreshProps = usePullToRefresh(() =>
    Promise.all([reportQuery.refetch(), panelQuery.refetch()]),
  );
  const report = reportQuery.data;
  const panel = panelQuery.data;
  const isLive = useIsOnline() && !panelQuery.error;
  const updatedAt = panel && min([panel.generated_at, (report ?? panel).generated_at]);

  return (
    <Screen background="page">
      <StackHeader
        title="Reports"
        subtitle={updatedAt && formatUpdateTime(updatedAt, isLive && !reportQuery.error)}
        onBack={() => navigation.goBack()}
      />
      {panel ? (
        <ScrollContent
          stickyHeaderIndices={[PERIOD_HEADING_INDEX]}
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={styles.content}
        >
          <StatusCountsPanel panel={panel} />
          <LiveSection panel={panel} isLive={isLive} />
          <PeriodHeading report={report} period={period} onChange={setPeriod} />
          {report ? (
            <PeriodReport report={report} isPlaceholder={reportQuery.isPlaceholderData} />
          ) : (
            <StatusCard query={reportQuery} />
          )}
        </ScrollContent>
      ) : (
        <QueryFallback query={panelQuery} variant="cards" />
      )}
    </Screen>
  );
}

function formatUpdateTime(updatedAt: Date, isCurrent: boolean): string {
  const datePrefix = isToday(updatedAt) ? '' : format(updatedAt, 'EEE d MMM, ');
  return `${isCurrent ? 'Updated' : 'As of'} ${datePrefix}${formatTime(updatedAt)}`;
}

const styles = StyleSheet.create({
  content: { gap: 0 },
});
