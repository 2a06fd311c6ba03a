import { messageContents } from './contents/messageContents';
import { TextContent } from './contents/TextContent';
import { UnavailableContent } from './contents/UnavailableContent';
import { formatFooterLabel, getBubbleSide, getBubbleTone } from './messageAppearance';
import { hasMessageHeader, MessageHeader } from './MessageHeader';
import { type DisplayedMessage, useThreadContext } from '../../hooks/thread/useThreadContext';
import { isPendingState } from '../../sync/optimistic/deliveryState';

export function MessageBubble({ message, delivery, isFirstInRun, isLastInRun }: DisplayedMessage) {
  const thread = useThreadContext();
  const Content = message.deleted_at
    ? UnavailableContent
    : (messageContents[message.type] ?? TextContent);
  const hasFooter = isLastInRun || message.edited_at !== null || isPendingState(delivery);
  const footer = { label: formatFooterLabel(message, delivery, thread), delivery };

  return (
    // The key resets the content's state when the list recycles the row for another message.
    <Content
      key={message.id}
      message={message}
      frame={{
        tone: getBubbleTone(message, delivery),
        side: getBubbleSide(message),
        isFirstInRun,
        header: hasMessageHeader(message) && <MessageHeader message={message} />,
      }}
      footer={hasFooter ? footer : undefined}
    />
  );
}
