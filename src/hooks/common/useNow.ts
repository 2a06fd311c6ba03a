import { useEffect, useState } from 'react';

/** The current time in epoch milliseconds, at most `intervalMs` old. */
export function useNow(intervalMs = 20_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return now;
}
