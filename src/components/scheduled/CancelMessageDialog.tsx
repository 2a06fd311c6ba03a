import CalendarX from 'lucide-react-native/icons/calendar-x';

import { cancelScheduledMessage } from '../../api/scheduledMessages';
import { showErrorToast } from '../../hooks/common/showErrorToast';
import { useServerMutation } from '../../hooks/sync/useServerMutation';
import { Dialog } from '../../ui/Dialog';
import { showToast } from '../../ui/toast';

type Props = { isOpen: boolean; messageId: string; contactName: string; onClose: () => void };

export function CancelMessageDialog({ messageId, contactName, ...overlayProps }: Props) {
  const mutation = useServerMutation(cancelScheduledMessage);

  function cancelMessage(): void {
    mutation.mutateAsync(messageId).then(
      () => showToast({ tone: 'success', title: 'Message cancelled' }),
      (error: unknown) => showErrorToast('Couldn’t cancel the message', error),
    );
  }

  return (
    <Dialog
      {...overlayProps}
      isDestructive
      icon={CalendarX}
      title="Cancel this message?"
      message={`It won’t be sent to ${contactName}.`}
      cancelLabel="Keep it"
      confirmLabel="Don’t send"
      onConfirm={cancelMessage}
    />
  );
}
