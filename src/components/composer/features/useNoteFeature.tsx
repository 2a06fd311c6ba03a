import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';

import type { Composer } from '../../../hooks/composer/useComposer';
import { triggerHaptic } from '../../../lib/haptics';
import { hasDraftContent } from '../../../stores/drafts';
import { Dialog } from '../../../ui/Dialog';
import type { ComposerFeature } from '../composerFeature';
import { NoteButton, NoteHeading } from '../NoteControls';

/** Note mode ends only when the user ends it, and its content becomes a reply only if they confirm. */
export function useNoteFeature({
  conversation,
  draft,
  updateDraft,
  focusInput,
}: Composer): ComposerFeature {
  const [isConfirming, setIsConfirming] = useState(false);

  function enterNoteMode(): void {
    triggerHaptic('light');
    updateDraft({ isNote: true });
    focusInput();
  }

  function leaveNoteMode(): void {
    const replyTo = draft.replyTo?.direction === 'note' ? undefined : draft.replyTo;
    updateDraft({ isNote: false, replyTo });
  }

  return {
    accessory: !draft.isNote && <NoteButton hasLabel={!draft.text} onPress={enterNoteMode} />,
    strip: draft.isNote && (
      <NoteHeading onClose={hasDraftContent(draft) ? () => setIsConfirming(true) : leaveNoteMode} />
    ),
    overlay: (
      <Dialog
        isOpen={isConfirming}
        icon={LockOpen}
        title="Turn this note into a reply?"
        message={`${conversation.contact.name} will see what you wrote if you send it.`}
        cancelLabel="Keep note"
        confirmLabel="Make reply"
        onConfirm={leaveNoteMode}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
