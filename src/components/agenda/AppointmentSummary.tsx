import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet } from 'react-native';

import { statusStyles } from './statusStyles';
import type { Appointment } from '../../api/appointments';
import { formatMinutes } from '../../lib/agenda/periods';
import { controlSize, spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { Divider } from '../../ui/Divider';
import { StatusLabel } from '../../ui/StatusLabel';
import { Typography } from '../../ui/Typography';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = { appointment: Appointment; onContactPress: () => void };

export function AppointmentSummary({ appointment, onContactPress }: Props) {
  const { contact, notes } = appointment;
  const status = statusStyles[appointment.status];

  return (
    <Card isFlush>
      <CardRow
        title={contact.name}
        subtitle={contact.formatted_phone ?? 'Contact'}
        leading={<PersonAvatar person={contact} size={controlSize.action} />}
        hasChevron
        onPress={onContactPress}
      />
      <CardRow
        title={appointment.professional_name}
        subtitle={formatMinutes(appointment.duration_min)}
        icon={Calendar}
        hue={status.hue}
        trailing={<StatusLabel {...status} isPill />}
        hasDivider
      />
      {notes ? (
        <>
          <Divider />
          <Typography selectable variant="secondary" color="textSecondary" style={styles.notes}>
            {notes}
          </Typography>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { padding: spacing.card },
});
