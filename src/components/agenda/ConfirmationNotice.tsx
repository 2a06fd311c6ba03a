import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Send from 'lucide-react-native/icons/send';

import type { Appointment } from '../../api/appointments';
import { useCompany } from '../../hooks/session/useCompany';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { formatDayAndTime } from '../../lib/agenda/periods';
import { Notice } from '../../ui/Notice';

type Props = { appointment: Appointment };

export function ConfirmationNotice({ appointment }: Props) {
  const { timezone } = useCompany();
  const isOnline = useIsOnline();
  const request = appointment.confirmation_request;

  if (appointment.is_reschedule_requested) {
    return <Notice hue="orange" icon={Repeat2} message="The customer asked for another time." />;
  }
  if (!request || request.status === 'cancelled') return null;
  if (request.status === 'failed') {
    return (
      <Notice hue="red" icon={CircleAlert} message="The request to confirm wasn’t delivered." />
    );
  }
  if (request.status === 'queued' && !isOnline) {
    return <Notice icon={Clock} message="The request to confirm is queued until you’re online." />;
  }
  const sendTime = formatDayAndTime(request.scheduled_for ?? request.created_at, timezone);
  if (request.status === 'scheduled') {
    return <Notice hue="indigo" icon={Clock} message={`Request to confirm sends ${sendTime}.`} />;
  }
  return <Notice icon={Send} message={`Asked to confirm on ${sendTime}.`} />;
}
