import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { type Appointment, isAppointmentOpen } from '../../api/appointments';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useNow } from '../../hooks/common/useNow';
import { getStartMs } from '../../lib/agenda/periods';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';

const buttons = {
  confirm: { label: 'Confirm', icon: Check, variant: 'primary' },
  ask: { label: 'Ask to confirm', icon: Send, variant: 'tint' },
  complete: { label: 'Mark done', icon: CheckCheck, variant: 'tint', hue: 'green' },
  reopen: { label: 'Reopen', icon: Undo2, variant: 'tint' },
  reschedule: { label: 'Reschedule', icon: Repeat2, variant: 'neutral' },
  edit: { label: 'Edit', icon: Pencil, variant: 'neutral' },
  cancel: {
    label: 'Cancel',
    'aria-label': 'Cancel appointment',
    icon: X,
    variant: 'tint',
    hue: 'red',
  },
} as const;

type AppointmentAction = keyof typeof buttons;

type Props = { appointment: Appointment; handlers: Record<AppointmentAction, () => void> };

export function AppointmentButtons({ appointment, handlers }: Props) {
  const nowMs = useNow();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.grid}>
      {listActions(appointment, nowMs).map((action) => (
        <Button
          key={action}
          {...buttons[action]}
          icon={isNarrow ? undefined : buttons[action].icon}
          size="medium"
          onPress={handlers[action]}
          style={styles.button}
        />
      ))}
    </View>
  );
}

function listActions(appointment: Appointment, nowMs: number): AppointmentAction[] {
  if (!isAppointmentOpen(appointment)) return ['reopen', 'edit'];
  const actions: AppointmentAction[] = [];
  const isConfirmed = appointment.status === 'confirmed' && !appointment.is_reschedule_requested;
  if (!isConfirmed) actions.push('confirm');
  if (getStartMs(appointment) > nowMs) actions.push('ask');
  return [...actions, 'reschedule', 'edit', 'complete', 'cancel'];
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: spacing.xs },
});
