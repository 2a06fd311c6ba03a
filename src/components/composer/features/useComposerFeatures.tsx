import { useEditFeature } from './useEditFeature';
import { useMentionFeature } from './useMentionFeature';
import { useNoteFeature } from './useNoteFeature';
import { useReplyFeature } from './useReplyFeature';
import type { Composer } from '../../../hooks/composer/useComposer';
import { ConnectionWarning } from '../../connections/ConnectionWarning';
import { useInteractiveFeature } from '../../interactive/useInteractiveFeature';
import { useConversationMediaFeature } from '../../media/useConversationMediaFeature';
import { useQuickReplyFeature } from '../../quickReplies/useQuickReplyFeature';
import { useScheduleFeature } from '../../scheduled/useScheduleFeature';
import { useTemplateFeature } from '../../templates/useTemplateFeature';
import { type ComposerFeature, renderSlot } from '../composerFeature';
import { WindowClosedStrip } from '../WindowClosedStrip';

/** Each slot shows the features' parts in the order of this list. */
export function useComposerFeatures(composer: Composer): ComposerFeature[] {
  const { capabilities, draft, isBlocked } = composer;
  const mentionFeature = useMentionFeature(composer);
  const editFeature = useEditFeature(composer);
  const mediaFeature = useConversationMediaFeature(composer);
  const isRecording = Boolean(mediaFeature.inputRow);
  const features = [
    mentionFeature,
    useNoteFeature(composer, isRecording || mediaFeature.onSend !== undefined),
    // The reply strip stays directly below the note heading.
    useReplyFeature(composer),
    mediaFeature,
    useQuickReplyFeature(composer),
    useTemplateFeature(composer),
    useInteractiveFeature(composer),
    useScheduleFeature(composer),
  ];
  // An edit waits for a recording in progress, which unmounting would discard.
  if (draft.edit && !isRecording) return [editFeature, mentionFeature];

  const strip = isBlocked && capabilities && (
    <WindowClosedStrip
      capabilities={capabilities}
      action={renderSlot(features, 'closedWindowAction')}
    />
  );
  const warning = !composer.isNote && (
    <ConnectionWarning connectionId={composer.conversation.connection_id} />
  );
  return [{ strip: warning }, { strip }, ...features];
}
