import Calendar from 'lucide-react-native/icons/calendar';
import { View } from 'react-native';

import { AppointmentSheet } from './AppointmentSheet';
import { statusStyles } from './statusStyles';
import { useContactAppointments } from '../../hooks/agenda/useAppointments';
import { useAppointmentSelection } from '../../hooks/agenda/useAppointmentSelection';
import { useCompanyClock } from '../../hooks/session/useCompanyClock';
import { formatDatedTime } from '../../lib/agenda/periods';
import { CardRow } from '../../ui/CardRow';
import { StatusLabel } from '../../ui/StatusLabel';
import { ContactSection } from '../contacts/ContactSection';

type Props = { contactId: string };

export function ContactAppointmentsCard({ contactId }: Props) {
  const { timeZone, localNow } = useCompanyClock();
  const { query, appointments } = useContactAppointments(contactId);
  const { selectedAppointment, selectAppointment, clearSelection } =
    useAppointmentSelection(appointments);

  return (
    <View>
      <ContactSection
        title="Appointments"
        items={appointments}
        query={query}
        emptyMessage="No appointments yet"
        renderRow={(appointment, index) => (
          <CardRow
            key={appointment.id}
            title={formatDatedTime(appointment.start, timeZone, localNow.date)}
            subtitle={[appointment.professional_name, appointment.notes]
              .filter(Boolean)
              .join(' · ')}
            icon={Calendar}
            hue={statusStyles[appointment.status].hue}
            trailing={<StatusLabel {...statusStyles[appointment.status]} isPill />}
            hasDivider={index > 0}
            onPress={() => selectAppointment(appointment)}
          />
        )}
      />
      <AppointmentSheet appointment={selectedAppointment} onClose={clearSelection} />
    </View>
  );
}
