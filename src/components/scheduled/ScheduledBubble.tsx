import { type DisplayedMessage, useThreadContext } from '../../hooks/thread/useThreadContext';
import { Touchable } from '../../ui/Touchable';
import { MessageBubble } from '../bubble/MessageBubble';

/** Screen readers reach the same sheet through the bubble's "Edit time" action. */
export function ScheduledBubble(displayed: DisplayedMessage) {
  const { openOverlay } = useThreadContext();
  return (
    <Touchable
      role="none"
      accessible={false}
      onPress={() => openOverlay({ ...displayed, type: 'sendTime' })}
    >
      <MessageBubble {...displayed} />
    </Touchable>
  );
}
