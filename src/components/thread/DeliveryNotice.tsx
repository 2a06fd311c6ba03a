import { BubbleNotice } from './BubbleNotice';
import type { DeliveryState } from '../../sync/optimistic/deliveryState';

type Props = {
  delivery: DeliveryState | undefined;
  isLastInRun: boolean;
  isScheduled?: boolean;
  /** The send failed, but the channel may have accepted the message. */
  isUnconfirmed?: boolean;
  failureReason: string | null | undefined;
  onRetry: () => void;
  onDelete: () => void;
};

/** Why the bubble above has not been sent, and what the user can do about it. */
export function DeliveryNotice(props: Props) {
  const { delivery, isLastInRun, isScheduled, isUnconfirmed, failureReason, onRetry, onDelete } =
    props;

  switch (delivery) {
    case 'failed': {
      const title = isUnconfirmed ? 'May not have arrived' : 'Not sent';
      const text = failureReason ? `${title}: ${failureReason}` : title;
      return <BubbleNotice isError text={text} onRetry={onRetry} onDelete={onDelete} />;
    }
    case 'retrying':
      return <BubbleNotice text="No answer from the server yet" onRetry={onRetry} />;
    case 'queued': {
      const text = `${isScheduled ? 'Will be scheduled' : 'Sends'} when you’re back online`;
      return isLastInRun && <BubbleNotice text={text} />;
    }
    default:
      return null;
  }
}
