import { formatInteger } from './formatInteger';

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
  maxCount?: number,
): string {
  return `${formatInteger(count, maxCount)} ${count === 1 ? singular : plural}`;
}
