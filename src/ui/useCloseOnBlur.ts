import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/**
 * A notification or link can open another screen while an overlay is open. iOS would leave the
 * overlay above that screen. Android would hide it, and it would then block the overlay queue.
 */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', () => closeOverlay());
  }, [isOpen, navigation]);
}
