import { DeliveryNotice } from './DeliveryNotice';
import { useRuntime } from '../../hooks/session/useRuntime';
import { type DisplayedMessage, useThreadContext } from '../../hooks/thread/useThreadContext';

export function MessageNotice(props: DisplayedMessage) {
  const { message, delivery, isLastInRun } = props;
  const { queue, sender } = useRuntime();
  const { retryMessage, openOverlay } = useThreadContext();
  const { failedEdit } = message;

  if (delivery === 'failed') {
    const title =
      message.failure_code === 'delivery_unconfirmed' ? 'May not have arrived' : 'Not sent';
    return (
      <DeliveryNotice
        isError
        text={[title, message.failure_reason].filter(Boolean).join(': ')}
        onRetry={() => retryMessage(message)}
        onDelete={() => openOverlay({ ...props, type: 'deletion' })}
      />
    );
  }
  if (failedEdit) {
    return (
      <DeliveryNotice
        isError
        text={`Edit not saved: ${failedEdit.failureReason}`}
        deleteLabel="Discard edit"
        onRetry={() => void sender.retryItem(failedEdit)}
        onDelete={() => void queue.removeItem(failedEdit.id)}
      />
    );
  }
  if (delivery === 'retrying') {
    return (
      <DeliveryNotice text="No answer from the server yet" onRetry={() => retryMessage(message)} />
    );
  }
  return (
    delivery === 'queued' &&
    isLastInRun && (
      <DeliveryNotice
        text={`${message.scheduled_for ? 'Will be scheduled' : 'Sends'} when you’re back online`}
      />
    )
  );
}
