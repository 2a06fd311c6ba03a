import { useMediaFeature } from './useMediaFeature';
import type { Composer } from '../../hooks/composer/useComposer';
import type { ComposerFeature } from '../composer/composerFeature';

export function useConversationMediaFeature(composer: Composer): ComposerFeature {
  return useMediaFeature({
    draftKey: composer.conversation.id,
    capabilities: composer.isNote ? undefined : composer.capabilities,
    // During an edit, isNote describes the edited message and not the draft.
    isBlocked: composer.isBlocked || composer.draft.edit !== undefined,
    sendPart: composer.sendPart,
  });
}
