import { StyleSheet } from 'react-native';

import { SectionHeading } from './SectionHeading';
import type { Report, ReportPeriod } from '../../api/reports';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { formatDateRange } from '../../lib/reports/figures';
import { Segments } from '../../ui/Segments';

const periodOptions = [
  { value: 'today', label: 'Today' },
  { value: '7d', label: '7 days' },
  { value: '30d', label: '30 days' },
] as const;

type Props = {
  report: Report | undefined;
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
};

export function PeriodHeading({ report, period, onChange }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <SectionHeading
      title={report ? formatDateRange(report.first_date, report.last_date) : 'Period'}
    >
      <Segments
        label="Period"
        options={periodOptions}
        value={period}
        onChange={onChange}
        isInline={!isNarrow}
        style={isNarrow && styles.fullWidth}
      />
    </SectionHeading>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
});
