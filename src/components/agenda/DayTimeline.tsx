import { minutesInHour } from 'date-fns/constants';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppointmentBlock } from './AppointmentBlock';
import { NowLine } from './NowLine';
import { TimelineGrid } from './TimelineGrid';
import { countDetailLines, useTimelineMetrics } from './timelineMetrics';
import type { Appointment } from '../../api/appointments';
import { useCompanyClock } from '../../hooks/session/useCompanyClock';
import type { DaySegment } from '../../lib/agenda/daySegments';
import { DEFAULT_START_TIME } from '../../lib/agenda/defaultStart';
import { layOutBlocks } from '../../lib/agenda/timelineLayout';
import { getMinuteOfDay, type LocalDate, type LocalTime } from '../../lib/localDates';
import { controlSize, spacing } from '../../theme/tokens';

type Props = {
  date: LocalDate;
  segments: readonly DaySegment<Appointment>[] | undefined;
  /** The time to scroll to. By default it is now, or on another day the first appointment. */
  focusTime?: LocalTime;
  onSlotPress: (time: LocalTime) => void;
  onAppointmentPress: (appointment: Appointment) => void;
};

export function DayTimeline({ date, segments, focusTime, onSlotPress, onAppointmentPress }: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const { minuteHeight, gutterWidth } = useTimelineMetrics();
  const { timeZone, localNow } = useCompanyClock();
  const currentTime = date === localNow.date ? localNow.time : undefined;
  const blocks = useMemo(() => layOutBlocks(segments ?? []), [segments]);

  function scrollToFirstHour() {
    const time = focusTime ?? currentTime;
    const minute = time
      ? getMinuteOfDay(time) - minutesInHour
      : (blocks[0]?.startMinute ?? getMinuteOfDay(DEFAULT_START_TIME));
    const hour = Math.max(0, Math.floor(minute / minutesInHour));
    scrollRef.current?.scrollTo({ y: hour * minutesInHour * minuteHeight, animated: false });
  }

  const handleFocusChange = useEffectEvent(scrollToFirstHour);
  useEffect(() => handleFocusChange(), [date, focusTime]);

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToFirstHour}
      contentContainerStyle={styles.content}
    >
      <View>
        <TimelineGrid currentTime={currentTime} onSlotPress={onSlotPress} />
        {/* Behind the blocks: over one, the line would look like the strikethrough of Cancelled. */}
        {currentTime ? <NowLine time={currentTime} /> : null}
        <View style={[styles.blocks, { left: gutterWidth }]}>
          {blocks.map(({ item, startMinute, endMinute, columnIndex, columnCount }) => (
            <View
              key={item.id}
              style={[
                styles.cell,
                {
                  top: startMinute * minuteHeight,
                  height: (endMinute - startMinute) * minuteHeight,
                  left: `${(100 * columnIndex) / columnCount}%`,
                  width: `${100 / columnCount}%`,
                },
              ]}
            >
              <AppointmentBlock
                appointment={item}
                timeZone={timeZone}
                columnCount={columnCount}
                maxDetailLineCount={countDetailLines(endMinute - startMinute)}
                onPress={onAppointmentPress}
              />
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: controlSize.touchTarget },
  blocks: { position: 'absolute', top: 0, right: spacing.md, bottom: 0, pointerEvents: 'box-none' },
  cell: { position: 'absolute', paddingTop: spacing.xxs, paddingRight: spacing.xs },
});
