import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet } from 'react-native';

import { isEditLocal } from '../../../api/messageRules';
import { buildMessagePreview } from '../../../api/messages';
import { useNow } from '../../../hooks/common/useNow';
import type { Composer } from '../../../hooks/composer/useComposer';
import { radius, spacing } from '../../../theme/tokens';
import { Notice } from '../../../ui/Notice';
import type { ComposerFeature } from '../composerFeature';
import { QuoteStrip } from '../QuoteStrip';

export function useEditFeature(composer: Composer): ComposerFeature {
  const { conversation, capabilities, editedMessage: message, isNote, updateDraft } = composer;
  const nowMs = useNow();

  return {
    strip: message && (
      <>
        <QuoteStrip
          title={isNote ? 'Editing note' : 'Editing message'}
          message={buildMessagePreview(message)}
          closeLabel="Cancel editing"
          onClose={() => updateDraft({ edit: undefined })}
        />
        {isEditLocal(message, capabilities, nowMs) && (
          <Notice
            hue="orange"
            icon={EyeOff}
            message={`${conversation.contact.name} won’t see this change. Only your team will.`}
            style={styles.notice}
          />
        )}
      </>
    ),
  };
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs, marginHorizontal: spacing.inline, borderRadius: radius.xl },
});
