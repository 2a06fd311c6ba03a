import { createContext, useContext } from 'react';

import type { ColorName } from '../../theme/colors';

type BubbleColors = {
  fill: ColorName;
  outline?: ColorName;
  text: ColorName;
  /** The footer, labels and other supporting text. */
  hint: ColorName;
  /** Links, mentions and controls. */
  accent: ColorName;
  /** The fill of a quote or tile inside the bubble. */
  inset: ColorName;
  readTicks: ColorName;
};

const neutralColors = {
  text: 'text',
  hint: 'textSecondary',
  accent: 'blue',
  inset: 'card',
  readTicks: 'blue',
} as const;

const toneColors = {
  inbound: { ...neutralColors, fill: 'inboundBubble', hint: 'textHint', inset: 'inboundQuote' },
  outbound: {
    fill: 'outboundBubble',
    text: 'onPrimary',
    hint: 'outboundFooter',
    accent: 'onPrimary',
    inset: 'outboundQuote',
    readTicks: 'readTicks',
  },
  note: {
    ...neutralColors,
    fill: 'yellowTint',
    outline: 'noteOutline',
    text: 'noteText',
    hint: 'yellow',
    accent: 'yellow',
    inset: 'noteOutline',
  },
  queued: { ...neutralColors, fill: 'queuedBubble' },
  scheduled: { ...neutralColors, fill: 'scheduledBubble', hint: 'indigo', accent: 'indigo' },
  failed: {
    ...neutralColors,
    fill: 'redTint',
    outline: 'failedOutline',
    hint: 'red',
    accent: 'red',
  },
  composer: { ...neutralColors, fill: 'card', hint: 'textHint', inset: 'inset' },
  team: { ...neutralColors, fill: 'inset' },
  ownTeam: { ...neutralColors, fill: 'ownTeamBubble' },
} satisfies Record<string, BubbleColors>;

export type BubbleTone = keyof typeof toneColors;

export const BubbleToneContext = createContext<BubbleTone>('inbound');

export function getBubbleColors(tone: BubbleTone): BubbleColors {
  return toneColors[tone];
}

/** The colors of the enclosing BubbleFrame. */
export function useBubbleColors(): BubbleColors {
  return getBubbleColors(useContext(BubbleToneContext));
}
