import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Appointment } from '../../api/appointments';
import { useCompanyClock } from '../../hooks/session/useCompanyClock';
import { formatTimeRange, getEndMs, type Period } from '../../lib/agenda/periods';
import { Notice } from '../../ui/Notice';

const MAX_NAMED_OVERLAP_COUNT = 3;

type Props = { period: Period; overlaps: readonly Appointment[] };

export function StartWarning({ period, overlaps }: Props) {
  const { timeZone, nowMs } = useCompanyClock();
  const [firstOverlap] = overlaps;

  if (firstOverlap) {
    const lines = overlaps
      .slice(0, MAX_NAMED_OVERLAP_COUNT)
      .map((overlap) => `${overlap.contact.name}, ${formatTimeRange(overlap, timeZone)}`);
    if (overlaps.length > lines.length) lines.push(`and ${overlaps.length - lines.length} more`);
    const title = `${firstOverlap.professional_name} is already booked`;
    return <Notice hue="orange" icon={TriangleAlert} title={title} message={lines.join('\n')} />;
  }
  if (getEndMs(period) > nowMs) return null;
  return <Notice hue="gray" icon={RotateCcw} message="This time has already passed." />;
}
