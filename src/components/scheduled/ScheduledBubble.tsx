import { type DisplayedMessage, useThreadContext } from '../../hooks/thread/useThreadContext';
import { MessageBubble } from '../bubble/MessageBubble';
import { BubbleTouchable } from '../media/BubbleTouchable';

/** Screen readers reach the same sheet through the bubble's "Edit time" action. */
export function ScheduledBubble(displayed: DisplayedMessage) {
  const { openOverlay } = useThreadContext();
  return (
    <BubbleTouchable
      role="none"
      accessible={false}
      onPress={() => openOverlay({ ...displayed, type: 'sendTime' })}
    >
      <MessageBubble {...displayed} />
    </BubbleTouchable>
  );
}
