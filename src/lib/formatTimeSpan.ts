import { millisecondsInMinute } from 'date-fns/constants';

/** "9m", "1h 20m" or "3d", rounded down but never below "1m". */
export function formatTimeSpan(durationMs: number): string {
  const minuteCount = Math.max(1, Math.floor(durationMs / millisecondsInMinute));
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours >= 48) return `${Math.floor(hours / 24)}d`;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 || hours >= 24 ? `${hours}h` : `${hours}h ${minutes}m`;
}
