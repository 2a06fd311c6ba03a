import { type DisplayedMessage, useThreadContext } from '../../hooks/thread/useThreadContext';
import { BubbleTouchable } from '../bubble/BubbleTouchable';
import { MessageBubble } from '../bubble/MessageBubble';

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
