import { BubbleNotice } from './BubbleNotice';
import { DeliveryNotice } from './DeliveryNotice';
import { useRuntime } from '../../hooks/session/useRuntime';
import { type DisplayedMessage, useThreadContext } from '../../hooks/thread/useThreadContext';

export function MessageNotice(props: DisplayedMessage) {
  const { message, delivery, isLastInRun } = props;
  const { queue, sender } = useRuntime();
  const { retryMessage, openOverlay } = useThreadContext();
  const { failedEdit } = message;

  if (failedEdit && delivery !== 'failed') {
    return (
      <BubbleNotice
        isError
        text={`Edit not saved: ${failedEdit.failureReason}`}
        deleteLabel="Discard edit"
        onRetry={() => void sender.retryItem(failedEdit)}
        onDelete={() => void queue.removeItem(failedEdit.id)}
      />
    );
  }

  return (
    <DeliveryNotice
      delivery={delivery}
      isLastInRun={isLastInRun}
      isScheduled={message.scheduled_for !== null}
      isUnconfirmed={message.failure_code === 'delivery_unconfirmed'}
      failureReason={message.failure_reason}
      onRetry={() => retryMessage(message)}
      onDelete={() => openOverlay({ ...props, type: 'deletion' })}
    />
  );
}
