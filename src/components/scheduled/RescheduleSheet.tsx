import { useState } from 'react';

import { CancelMessageDialog } from './CancelMessageDialog';
import { ScheduleSheet } from './ScheduleSheet';
import type { Conversation } from '../../api/conversations';
import { buildMessagePreview, type Message } from '../../api/messages';
import { showErrorToast } from '../../hooks/common/showErrorToast';
import { useReschedule } from '../../hooks/scheduled/useReschedule';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { Button } from '../../ui/Button';
import { formatMessagePreview } from '../common/messagePreview';

type Props = { isOpen: boolean; message: Message; conversation: Conversation; onClose: () => void };

export function RescheduleSheet({ isOpen, message, conversation, onClose }: Props) {
  const isOnline = useIsOnline();
  const { saveTime, isSaving, isOnServer } = useReschedule(message);
  const [isCancelling, setIsCancelling] = useState(false);

  function submitTime(scheduledFor: string): void {
    saveTime(scheduledFor).then(onClose, (error: unknown) =>
      showErrorToast('Couldn’t change the time', error),
    );
  }

  function startCancelling(): void {
    onClose();
    setIsCancelling(true);
  }

  const cancelButton = isOnServer && (
    <Button
      label="Cancel message"
      variant="plain"
      hue="red"
      size="medium"
      isDisabled={!isOnline}
      onPress={startCancelling}
    />
  );

  return (
    <>
      <ScheduleSheet
        isOpen={isOpen}
        title="Edit time"
        conversation={conversation}
        messageType={message.type}
        previewText={formatMessagePreview(buildMessagePreview(message))}
        value={message.scheduled_for}
        isBusy={isSaving}
        needsConnection={isOnServer}
        secondaryAction={cancelButton}
        onSubmit={submitTime}
        onClose={onClose}
      />
      <CancelMessageDialog
        isOpen={isCancelling}
        messageId={message.id}
        contactName={conversation.contact.name}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}
