import { useCallback, useState } from 'react';

/** `overlay` stays set after it has closed, so that its content remains during the exit animation. */
export function useOverlayState<Overlay extends { type: string }>() {
  const [overlay, setOverlay] = useState<Overlay>();
  const [closedOverlay, setClosedOverlay] = useState<Overlay>();
  const openOverlay = useCallback((newOverlay: Overlay) => setOverlay({ ...newOverlay }), []);
  const openType: Overlay['type'] | undefined =
    overlay === closedOverlay ? undefined : overlay?.type;

  return { overlay, openType, openOverlay, closeOverlay: () => setClosedOverlay(overlay) };
}
