import {
  type GestureEventHandlerCallbackType,
  type GestureEventsHandlersHookType,
  useBottomSheetInternal,
  useGestureEventsHandlersDefault,
} from '@gorhom/bottom-sheet';
import { useCallback } from 'react';

const DISMISS_DISTANCE = 88;

/** The default handlers close a slowly dragged sheet only once half of it has left the screen. */
export function useSheetGestureHandlers(): ReturnType<GestureEventsHandlersHookType> {
  const { animatedPosition, animatedDetentsState } = useBottomSheetInternal();
  const { handleOnEnd: endDrag, ...handlers } = useGestureEventsHandlersDefault();

  const handleOnEnd: GestureEventHandlerCallbackType = useCallback(
    (source, event) => {
      'worklet';
      const { highestDetentPosition = 0, closedDetentPosition = 0 } = animatedDetentsState.get();
      const isDismissed = animatedPosition.get() - highestDetentPosition >= DISMISS_DISTANCE;
      endDrag(source, isDismissed ? { ...event, translationY: closedDetentPosition } : event);
    },
    [animatedPosition, animatedDetentsState, endDrag],
  );

  return { ...handlers, handleOnEnd };
}
