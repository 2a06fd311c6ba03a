import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet } from 'react-native';

import { AppointmentSheet } from './AppointmentSheet';
import { statusStyles } from './statusStyles';
import { useContactAppointments } from '../../hooks/agenda/useAppointments';
import { useAppointmentSelection } from '../../hooks/agenda/useAppointmentSelection';
import { useCompany } from '../../hooks/session/useCompany';
import { formatDayAndTime } from '../../lib/agenda/periods';
import { controlSize, getHitSlop } from '../../theme/tokens';
import { StatusLabel } from '../../ui/StatusLabel';
import { Touchable } from '../../ui/Touchable';

type Props = { contactId: string };

/** Takes no space when the contact has no upcoming appointment. */
export function NextAppointmentLink({ contactId }: Props) {
  const { timezone } = useCompany();
  const { upcoming } = useContactAppointments(contactId);
  const { selectedAppointment, selectAppointment, clearSelection } =
    useAppointmentSelection(upcoming);

  return (
    <>
      {upcoming.slice(0, 1).map((appointment) => {
        const status = statusStyles[appointment.status];
        const label = formatDayAndTime(appointment.start, timezone);
        return (
          <Touchable
            key={appointment.id}
            aria-label={`Next appointment, ${label}, ${status.label}`}
            hitSlop={getHitSlop(controlSize.pill)}
            onPress={() => selectAppointment(appointment)}
            style={styles.link}
          >
            <StatusLabel label={label} hue={status.hue} icon={Calendar} isPill />
          </Touchable>
        );
      })}
      <AppointmentSheet appointment={selectedAppointment} onClose={clearSelection} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: controlSize.pill },
});
