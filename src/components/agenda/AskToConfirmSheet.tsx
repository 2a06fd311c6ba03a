import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Send from 'lucide-react-native/icons/send';

import type { Appointment } from '../../api/appointments';
import { useAppointmentActions } from '../../hooks/agenda/useAppointmentActions';
import { useCompanyClock } from '../../hooks/session/useCompanyClock';
import { formatDayAndTime } from '../../lib/agenda/periods';
import { addLocalDays } from '../../lib/localDates';
import { isTooSoon } from '../../lib/scheduling';
import { convertToInstant, convertToLocal } from '../../lib/timeZones';
import { MenuSheet } from '../../ui/MenuSheet';

type Props = { isOpen: boolean; appointment: Appointment; onClose: () => void };

export function AskToConfirmSheet({ appointment, ...sheetProps }: Props) {
  const { timeZone, nowMs } = useCompanyClock();
  const { requestConfirmation } = useAppointmentActions();
  const { date, time } = convertToLocal(appointment.start, timeZone);
  const dayBefore = convertToInstant({ date: addLocalDays(date, -1), time }, timeZone);
  const canSchedule = !isTooSoon(dayBefore, nowMs);

  return (
    <MenuSheet
      {...sheetProps}
      title="Ask to confirm"
      subtitle={`${appointment.contact.name} gets a message with Confirm and Reschedule buttons.`}
      actions={[
        {
          label: 'Send now',
          icon: Send,
          onPress: () => void requestConfirmation(appointment, 'now'),
        },
        {
          label: 'Send the day before',
          subtitle: canSchedule
            ? formatDayAndTime(dayBefore, timeZone)
            : 'The appointment is less than a day away',
          icon: CalendarClock,
          hue: 'indigo',
          isDisabled: !canSchedule,
          onPress: () => void requestConfirmation(appointment, 'day_before'),
        },
      ]}
    />
  );
}
