import type { Composer } from '../../../hooks/composer/useComposer';
import { useSenderNames } from '../../../hooks/directory/useShortNames';
import type { ComposerFeature } from '../composerFeature';
import { QuoteStrip } from '../QuoteStrip';

export function useReplyFeature({ conversation, draft, updateDraft }: Composer): ComposerFeature {
  const getSenderName = useSenderNames(conversation.contact.name);
  return {
    strip: draft.replyTo && (
      <QuoteStrip
        title={getSenderName(draft.replyTo)}
        message={draft.replyTo}
        closeLabel="Cancel reply"
        onClose={() => updateDraft({ replyTo: undefined })}
      />
    ),
  };
}
