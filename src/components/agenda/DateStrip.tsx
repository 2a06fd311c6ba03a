import { daysInWeek } from 'date-fns/constants';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DateCell } from './DateCell';
import type { AgendaDay } from '../../hooks/agenda/useAgendaWeek';
import { addLocalDays, type LocalDate } from '../../lib/localDates';
import { spacing, springConfig } from '../../theme/tokens';

const SWIPE_ACTIVATION_OFFSET = 16;
const SWIPE_COMMIT_OFFSET = 56;
const DRAG_DAMPING = 0.4;

type Props = {
  selectedDate: LocalDate;
  today: LocalDate;
  days: readonly AgendaDay[];
  /** A swipe selects the same weekday of the previous or next week. */
  onSelect: (date: LocalDate) => void;
};

export function DateStrip({ selectedDate, today, days, onSelect }: Props) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function shiftWeek(weekCount: number) {
    onSelect(addLocalDays(selectedDate, weekCount * daysInWeek));
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_OFFSET, SWIPE_ACTIVATION_OFFSET])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_DAMPING))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_COMMIT_OFFSET) {
        scheduleOnRN(shiftWeek, -Math.sign(translationX));
        // The new week enters from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withSpring(0, springConfig));
    });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View role="tablist" aria-label="Dates" style={[styles.row, offsetStyle]}>
        {days.map(({ date, bookedCount }) => (
          <DateCell
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            isBooked={bookedCount > 0}
            onPress={() => onSelect(date)}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
