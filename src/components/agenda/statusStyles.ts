import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import X from 'lucide-react-native/icons/x';

import type { Appointment } from '../../api/appointments';
import type { Hue } from '../../theme/colors';

type StatusStyle = { label: string; hue: Hue; icon: LucideIcon };

export const statusStyles: Record<Appointment['status'], StatusStyle> = {
  pending: { label: 'Pending', hue: 'orange', icon: Hourglass },
  confirmed: { label: 'Confirmed', hue: 'green', icon: Check },
  rescheduled: { label: 'Rescheduled', hue: 'indigo', icon: Repeat2 },
  done: { label: 'Done', hue: 'gray', icon: CheckCheck },
  cancelled: { label: 'Cancelled', hue: 'gray', icon: X },
};
