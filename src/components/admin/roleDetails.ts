import ChartColumn from 'lucide-react-native/icons/chart-column';
import Headset from 'lucide-react-native/icons/headset';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export const ROLES = ['agent', 'supervisor', 'admin'] as const;

export const roleDetails = {
  agent: { icon: Headset, hue: 'green', subtitle: 'Answers chats in their queues' },
  supervisor: { icon: ChartColumn, hue: 'indigo', subtitle: 'Also reassigns and reads reports' },
  admin: { icon: ShieldCheck, hue: 'blue', subtitle: 'Also manages the team and set-up' },
} as const;
