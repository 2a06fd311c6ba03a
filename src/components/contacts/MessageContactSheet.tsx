import { ConnectionChoices } from './ConnectionChoices';
import type { ContactSummary } from '../../api/contacts';
import { Sheet } from '../../ui/Sheet';
import { useDeferredAction } from '../../ui/useDeferredAction';

type Props = {
  /** The sheet is open while this is defined. */
  contact: ContactSummary | undefined;
  onClose: () => void;
  /** Called once the sheet has closed. */
  onOpenConversation: (conversationId: string) => void;
};

export function MessageContactSheet({ contact, onClose, onOpenConversation }: Props) {
  const { deferAction, runDeferredAction } = useDeferredAction();

  function closeWithConversation(conversationId: string) {
    deferAction(() => onOpenConversation(conversationId));
    onClose();
  }

  return (
    <Sheet
      isOpen={contact !== undefined}
      title="Choose a channel"
      subtitle={contact && `Message ${contact.name}`}
      isFlush
      onClose={onClose}
      onClosed={runDeferredAction}
    >
      {contact && <ConnectionChoices contact={contact} onResolved={closeWithConversation} />}
    </Sheet>
  );
}
