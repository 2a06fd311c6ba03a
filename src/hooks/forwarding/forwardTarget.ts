import type { LucideIcon } from 'lucide-react-native';

import type { Conversation } from '../../api/conversations';
import type { Hue } from '../../theme/colors';

export type ForwardTarget = {
  id: string;
  name: string;
  subtitle?: string;
  /** The row shows an avatar for `person`, or a tile for `icon`. */
  person?: { name: string; photo_url: string | null };
  channel?: Conversation['channel'];
  icon?: LucideIcon;
  hue?: Hue;
  /** Why the target cannot be chosen, in the user's words. */
  error?: string;
  /** Resolves to whether the copy was queued. */
  sendCopy: () => Promise<boolean>;
};

export type ForwardSection = { title: string; data: ForwardTarget[] };
