import { ComposerBar } from './ComposerBar';
import { useComposerFeatures } from './features/useComposerFeatures';
import type { Conversation } from '../../api/conversations';
import { useComposer } from '../../hooks/composer/useComposer';

type Props = { conversation: Conversation };

export function ConversationComposer({ conversation }: Props) {
  const { composer, inputRef } = useComposer(conversation);
  const features = useComposerFeatures(composer);

  return (
    <ComposerBar
      inputRef={inputRef}
      text={composer.text}
      textLimit={composer.textLimit}
      features={features}
      mentions={composer.mentions}
      placeholder={composer.isNote ? 'Type @ to mention' : undefined}
      isNote={composer.isNote}
      isEditing={composer.draft.edit !== undefined}
      isSendDisabled={composer.isBlocked}
      onChangeText={composer.setText}
      onCursorChange={composer.setCursorIndex}
      onSend={composer.submitText}
    />
  );
}
