import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { ScheduleSheet } from './ScheduleSheet';
import { ScheduleStrip } from './ScheduleStrip';
import { countExcessCharacters } from '../../api/messageRules';
import { useNow } from '../../hooks/common/useNow';
import type { Composer } from '../../hooks/composer/useComposer';
import { getMediaLabel } from '../../hooks/media/attachmentRules';
import { useAttachments } from '../../hooks/media/useAttachments';
import { isTooSoon } from '../../lib/scheduling';
import { hasDraftContent } from '../../stores/drafts';
import { controlSize } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import type { ComposerFeature } from '../composer/composerFeature';

/**
 * A draft that is ready is scheduled at once. Otherwise the time stays on the draft and applies to
 * whatever is sent until it is turned off, which is how recordings and stickers are scheduled.
 */
export function useScheduleFeature(composer: Composer): ComposerFeature {
  const { conversation, draft, updateDraft } = composer;
  const { scheduledFor } = draft;
  const attachments = useAttachments(conversation.id, composer.capabilities);
  const nowMs = useNow();
  const [isOpen, setIsOpen] = useState(false);
  if (composer.isNote) return {};

  const openSheet = () => setIsOpen(true);
  const isTimeInvalid = scheduledFor !== undefined && isTooSoon(scheduledFor, nowMs);
  const isDraftReady =
    hasDraftContent(draft) &&
    attachments.isSendable &&
    countExcessCharacters(draft.text, composer.textLimit) === 0;

  function applyTime(time: string): void {
    setIsOpen(false);
    if (scheduledFor || !isDraftReady) return updateDraft({ scheduledFor: time });
    void attachments.sendDraft((part) => composer.sendPart(part, { scheduled_for: time }));
  }

  return {
    tiles: [{ label: 'Schedule', icon: Clock, hue: 'indigo', onPress: openSheet }],
    isSendDisabled: isTimeInvalid,
    accessory: !composer.isBlocked && !scheduledFor && (
      <IconButton
        icon={Clock}
        label="Send later"
        variant="plain"
        iconColor="textSecondary"
        size={controlSize.search}
        onPress={openSheet}
      />
    ),
    strip: scheduledFor !== undefined && (
      <ScheduleStrip
        scheduledFor={scheduledFor}
        isInvalid={isTimeInvalid}
        onPress={openSheet}
        onClear={() => updateDraft({ scheduledFor: undefined })}
      />
    ),
    overlay: (
      <ScheduleSheet
        isOpen={isOpen}
        subtitle={hasDraftContent(draft) ? undefined : 'Pick the time, then write or record.'}
        conversation={conversation}
        messageType="text"
        previewText={draft.text.trim() || attachments.items.map(getMediaLabel).join(', ')}
        value={scheduledFor}
        onSubmit={applyTime}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
