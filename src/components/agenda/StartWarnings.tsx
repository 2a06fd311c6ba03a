import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Appointment } from '../../api/appointments';
import { useCompanyClock } from '../../hooks/agenda/useCompanyClock';
import { formatTimeRange, getEndMs, type Period } from '../../lib/agenda/periods';
import { Notice } from '../../ui/Notice';

type Props = { period: Period; overlaps: readonly Appointment[] };

export function StartWarnings({ period, overlaps }: Props) {
  const { timeZone, nowMs } = useCompanyClock();
  const [firstOverlap] = overlaps;

  return (
    <>
      {firstOverlap && (
        <Notice
          hue="orange"
          icon={TriangleAlert}
          title={`${firstOverlap.professional_name} is already booked`}
          message={overlaps
            .map((overlap) => `${overlap.contact.name}, ${formatTimeRange(overlap, timeZone)}`)
            .join('\n')}
        />
      )}
      {getEndMs(period) <= nowMs && (
        <Notice hue="gray" icon={RotateCcw} message="This time has already passed." />
      )}
    </>
  );
}
