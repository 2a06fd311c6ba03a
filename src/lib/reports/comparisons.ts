import { formatRating, roundRating } from './figures';
import { formatInteger } from '../formatInteger';

export type Comparison = {
  label: string;
  direction?: 'up' | 'down';
  /** Undefined when a change is neither good nor bad. */
  isImprovement?: boolean;
};

const NO_CHANGE: Comparison = { label: 'No change' };

// Each function returns undefined when the two periods cannot be compared.

export function compareDurations(
  current: number | null,
  previous: number | null,
): Comparison | undefined {
  const comparison = comparePercentage(current, previous, { up: 'slower', down: 'faster' });
  if (!comparison?.direction) return comparison;
  return { ...comparison, isImprovement: comparison.direction === 'down' };
}

export function compareCounts(current: number, previous: number): Comparison | undefined {
  return comparePercentage(current, previous, { up: 'more', down: 'fewer' });
}

export function compareRatings(
  current: number | null,
  previous: number | null,
): Comparison | undefined {
  if (current === null || previous === null) return undefined;
  const difference = roundRating(current) - roundRating(previous);
  if (difference === 0) return NO_CHANGE;
  const isImprovement = difference > 0;
  const label = `${formatRating(Math.abs(difference))} ${isImprovement ? 'higher' : 'lower'}`;
  return { label, direction: isImprovement ? 'up' : 'down', isImprovement };
}

function comparePercentage(
  current: number | null,
  previous: number | null,
  adjectives: Record<'up' | 'down', string>,
): Comparison | undefined {
  if (current === null || !previous) return undefined;
  const percentage = Math.round((Math.abs(current - previous) / previous) * 100);
  if (percentage === 0) return NO_CHANGE;
  const direction = current > previous ? 'up' : 'down';
  return { label: `${formatInteger(percentage)}% ${adjectives[direction]}`, direction };
}
