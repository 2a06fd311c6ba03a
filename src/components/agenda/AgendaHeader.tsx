import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatLocalDate, isSameLocalYear, type LocalDate } from '../../lib/localDates';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Segments } from '../../ui/Segments';
import { TabHeader } from '../../ui/TabHeader';
import { DateTimePicker } from '../dateTime/DateTimePicker';
import { TimeZoneHint } from '../dateTime/TimeZoneHint';

const MIN_WIDTH_FOR_FULL_MONTH = 375;

const viewOptions = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

export type AgendaView = (typeof viewOptions)[number]['value'];

type Props = {
  date: LocalDate;
  today: LocalDate;
  view: AgendaView;
  onDateChange: (date: LocalDate) => void;
  onViewChange: (view: AgendaView) => void;
  onAddPress: () => void;
  children: ReactNode;
};

export function AgendaHeader({ date, today, view, children, ...handlers }: Props) {
  const { width } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isThisYear = isSameLocalYear(date, today);
  const monthPattern = width < MIN_WIDTH_FOR_FULL_MONTH ? 'MMM' : 'MMMM';

  return (
    <TabHeader
      title={formatLocalDate(date, isThisYear ? monthPattern : 'MMM yyyy')}
      onTitlePress={() => setIsPickerOpen(true)}
      hasDivider
      actions={
        <>
          <Segments
            label="View"
            options={viewOptions}
            value={view}
            onChange={handlers.onViewChange}
            isInline
          />
          <IconButton
            icon={Plus}
            label="New appointment"
            variant="primary"
            onPress={handlers.onAddPress}
          />
        </>
      }
    >
      {children}
      <TimeZoneHint date={date} style={styles.hint} />
      <DateTimePicker
        isOpen={isPickerOpen}
        title="Go to a date"
        mode="date"
        value={date}
        onChange={handlers.onDateChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
