import { formatCount } from './formatCount';

/** The server stops counting contacts at one more than this. */
const MAX_EXACT_COUNT = 9999;

export function formatContactCount(count: number): string {
  return formatCount(count, 'person', 'people', MAX_EXACT_COUNT);
}
