import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactNode } from 'react';

import type { Hue } from '../../theme/colors';

/** `onPress` runs once the "+" sheet has closed. */
export type ComposerTile = { label: string; icon: LucideIcon; hue: Hue; onPress: () => void };

type Slots = {
  /** Above the card. */
  suggestions?: ReactNode;
  /** In the card, above the input. */
  strip?: ReactNode;
  /** Between the input and the send button. */
  accessory?: ReactNode;
  /** Replaces the send button while there is nothing to send. */
  idleButton?: ReactNode;
  /** Replaces the whole input row. */
  inputRow?: ReactNode;
  /** In the strip that says the reply window has closed. */
  closedWindowAction?: ReactNode;
  /** In the "+" sheet, below the tiles. */
  sheetNotice?: ReactNode;
  /** The feature's own sheets and dialogs. */
  overlay?: ReactNode;
};

/** What one feature adds to a ComposerBar. */
export type ComposerFeature = Slots & {
  tiles?: ComposerTile[];
  /** Set while the feature has content of its own. Send then calls this, even without text. */
  onSend?: () => void;
  isSendDisabled?: boolean;
};

export function renderSlot(features: ComposerFeature[], slot: keyof Slots): ReactNode {
  if (!features.some((feature) => Boolean(feature[slot]))) return undefined;
  return features.map((feature, index) => <Fragment key={index}>{feature[slot]}</Fragment>);
}
