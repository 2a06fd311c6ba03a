export const spacing = {
  xxs: 2,
  xs: 4,
  inline: 6,
  sm: 8,
  cardGap: 10,
  md: 12,
  card: 14,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radius = { xs: 6, sm: 12, md: 14, lg: 18, xl: 20, xxl: 28, pill: 999 } as const;

export const iconSize = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, xxxl: 28 } as const;

export const controlSize = {
  badge: 20,
  pill: 32,
  chip: 34,
  action: 36,
  search: 40,
  touchTarget: 44,
  field: 50,
  header: 52,
  row: 60,
} as const;

export const opacity = { pressed: 0.8, disabled: 0.6 } as const;

export const durationMs = {
  press: 120,
  fade: 200,
  sheetIn: 260,
  sheetOut: 220,
  pulse: 700,
  longPress: 350,
  toast: 2600,
  errorToast: 5000,
  banner: 6000,
} as const;

export const springConfig = { damping: 20, stiffness: 200, mass: 1 } as const;

/** Values for the `boxShadow` style. */
export const shadow = {
  faint: '0 1px 2px rgba(15, 23, 42, 0.08)',
  floating: '0 6px 20px rgba(15, 23, 42, 0.1)',
} as const;

export const MAX_FONT_SCALE = 2;

/** `maxFontSizeMultiplier` for text in bars and badges, which cannot grow without limit. */
export const COMPACT_FONT_SCALE = 1.3;

/** Returns the `hitSlop` that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (controlSize.touchTarget - size) / 2);
}
