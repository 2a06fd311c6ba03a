import type { DisplayedTeamMessage } from './teamMessageAppearance';
import { useRuntime } from '../../hooks/session/useRuntime';
import { DeliveryNotice } from '../thread/DeliveryNotice';

type Props = DisplayedTeamMessage & { onDelete: () => void };

export function TeamDeliveryNotice({ message, delivery, isLastInRun, onDelete }: Props) {
  const { sender } = useRuntime();
  const { queueItem } = message;
  if (!queueItem) return null;
  const retryMessage = () => void sender.retryItem(queueItem);

  switch (delivery) {
    case 'failed': {
      const text = `Not sent: ${queueItem.failureReason}`;
      return <DeliveryNotice isError text={text} onRetry={retryMessage} onDelete={onDelete} />;
    }
    case 'retrying':
      return <DeliveryNotice text="No answer from the server yet" onRetry={retryMessage} />;
    case 'queued':
      return isLastInRun && <DeliveryNotice text="Sends when you’re back online" />;
    default:
      return null;
  }
}
