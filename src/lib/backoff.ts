const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 20_000;

/** Exponential, with jitter so that phones do not all return at once after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
