export const MAX_LEVEL = 100;

const SILENCE_DECIBELS = -50;

/** Each of the `barCount` results is the highest level in its share of `levels`. */
export function resampleLevels(levels: readonly number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * levels.length) / barCount);
    const end = Math.floor(((index + 1) * levels.length) / barCount);
    return Math.max(0, ...levels.slice(start, Math.max(end, start + 1)));
  });
}

/** `decibels` is relative to full scale, so it is 0 or less. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  const ratio = 1 - decibels / SILENCE_DECIBELS;
  return Math.round(Math.min(Math.max(ratio, 0), 1) * MAX_LEVEL);
}
