import type { Hue } from './colors';

/** The dot colors that a tag or a pipeline stage can have. */
export const swatches = [
  { color: '#64748b', hue: 'gray', label: 'Grey' },
  { color: '#2563eb', hue: 'blue', label: 'Blue' },
  { color: '#0891b2', hue: 'cyan', label: 'Cyan' },
  { color: '#16a34a', hue: 'green', label: 'Green' },
  { color: '#ea7a17', hue: 'orange', label: 'Orange' },
  { color: '#dc2626', hue: 'red', label: 'Red' },
  { color: '#6366f1', hue: 'indigo', label: 'Indigo' },
] as const satisfies readonly { color: string; hue: Hue; label: string }[];

/** Returns 'gray' when `hexColor` is not one of `swatches`. */
export function getSwatchHue(hexColor: string): Hue {
  return swatches.find((swatch) => swatch.color === hexColor.toLowerCase())?.hue ?? 'gray';
}
