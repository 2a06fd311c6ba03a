import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';

import type { Composer } from '../../../hooks/composer/useComposer';
import { triggerHaptic } from '../../../lib/haptics';
import { hasDraftContent } from '../../../stores/drafts';
import { Dialog } from '../../../ui/Dialog';
import type { ComposerFeature } from '../composerFeature';
import { NoteButton } from '../NoteButton';
import { NoteHeading } from '../NoteHeading';

/**
 * Note mode ends only when the user ends it, and its content becomes a reply only if they confirm.
 * `hasPendingMedia` covers a recording or a file that is not in the draft yet.
 */
export function useNoteFeature(composer: Composer, hasPendingMedia: boolean): ComposerFeature {
  const { conversation, draft, updateDraft, focusInput } = composer;
  const hasContent = hasDraftContent(draft) || hasPendingMedia;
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
      <NoteHeading onClose={hasContent ? () => setIsConfirming(true) : leaveNoteMode} />
    ),
    overlay: (
      <Dialog
        isOpen={isConfirming}
        icon={LockOpen}
        title="Turn this note into a reply?"
        message={`${conversation.contact.name} will get it if you send it.`}
        cancelLabel="Keep note"
        confirmLabel="Make reply"
        onConfirm={leaveNoteMode}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
