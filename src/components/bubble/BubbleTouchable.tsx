import { Touchable, type TouchableProps } from '../../ui/Touchable';

// Shorter than the gesture that opens the message menu, whose overlay interrupts this timer.
const LONG_PRESS_DELAY_MS = 280;

/** A long press opens the message menu. With onLongPress set, its release is not also a press. */
export function BubbleTouchable(props: TouchableProps) {
  return (
    <Touchable {...props} delayLongPress={LONG_PRESS_DELAY_MS} onLongPress={() => undefined} />
  );
}
