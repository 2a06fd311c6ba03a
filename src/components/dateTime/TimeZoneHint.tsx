import Globe from 'lucide-react-native/icons/globe';
import type { StyleProp, ViewStyle } from 'react-native';

import { useCompany } from '../../hooks/session/useCompany';
import type { LocalDate } from '../../lib/localDates';
import { convertToInstant, getTimeZoneLabel } from '../../lib/timeZones';
import { StatusLabel } from '../../ui/StatusLabel';

type Props = { date: LocalDate; style?: StyleProp<ViewStyle> };

/** Names the company's time zone if the phone's clock differs from it on `date`. */
export function TimeZoneHint({ date, style }: Props) {
  const { timezone } = useCompany();
  const label = getTimeZoneLabel(timezone, convertToInstant({ date, time: '12:00' }, timezone));
  if (!label) return null;
  return <StatusLabel label={`Shown in ${label}`} hue="gray" icon={Globe} style={style} />;
}
