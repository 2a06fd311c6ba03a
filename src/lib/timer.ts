export type Timer = {
  /** Does nothing while the timer is running, so a burst of calls fires once. */
  start(delayMs: number): void;
  restart(delayMs: number): void;
  cancel(): void;
};

export function createTimer(callback: () => void, signal: AbortSignal): Timer {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const timer: Timer = {
    start: (delayMs) => {
      if (timeout !== undefined || signal.aborted) return;
      timeout = setTimeout(() => {
        timeout = undefined;
        callback();
      }, delayMs);
    },
    restart: (delayMs) => {
      timer.cancel();
      timer.start(delayMs);
    },
    cancel: () => {
      clearTimeout(timeout);
      timeout = undefined;
    },
  };
  signal.addEventListener('abort', timer.cancel);
  return timer;
}
