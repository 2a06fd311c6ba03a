import { useCallback, useEffect, useRef } from 'react';

/** Holds an action until its overlay has closed, or has been unmounted by the caller. */
export function useDeferredAction() {
  const actionRef = useRef<() => void>(null);

  const deferAction = useCallback((action: () => void) => {
    actionRef.current = action;
  }, []);

  const runDeferredAction = useCallback(() => {
    const action = actionRef.current;
    actionRef.current = null;
    action?.();
  }, []);

  useEffect(() => runDeferredAction, [runDeferredAction]);

  return { deferAction, runDeferredAction };
}
