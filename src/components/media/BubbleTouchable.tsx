import { Touchable, type TouchableProps } from '../../ui/Touchable';

/** A long press opens the message menu. With onLongPress set, its release is not also a press. */
export function BubbleTouchable(props: TouchableProps) {
  return <Touchable {...props} onLongPress={() => undefined} />;
}
