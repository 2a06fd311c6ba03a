import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { INTERNAL_TEXT_LIMIT } from '../../api/messageRules';
import { useCursorIndex } from '../../hooks/composer/useCursorIndex';
import { useDraft } from '../../hooks/composer/useDraft';
import { useShortNames } from '../../hooks/directory/useShortNames';
import type { MessagePart } from '../../hooks/media/attachmentRules';
import { useEnqueueOperation } from '../../hooks/sync/useOutboundQueue';
import { useChannelColleagues } from '../../hooks/teamChat/useTeamChannels';
import { findMentions, listMentionedIds } from '../../lib/mentions';
import { ComposerBar } from '../composer/ComposerBar';
import { useMentionFeature } from '../composer/features/useMentionFeature';
import { useMediaFeature } from '../media/useMediaFeature';

type Props = { channelKey: string };

export function TeamComposer({ channelKey }: Props) {
  const { draft, updateDraft, submitDraftText } = useDraft(channelKey);
  const [cursorIndex, setCursorIndex] = useCursorIndex(draft.text);
  const inputRef = useRef<TextInput>(null);
  const colleagues = useChannelColleagues(channelKey);
  const shortNames = useShortNames();
  const enqueueOperation = useEnqueueOperation();
  const setText = (text: string) => updateDraft({ text });
  const colleagueIds = colleagues.map(({ id }) => id);
  const getMentions = (text: string) => findMentions(text, colleagueIds, shortNames);

  function sendPart({ text, media }: MessagePart): Promise<boolean> {
    const mentionIds = listMentionedIds(getMentions(text));
    const body = { client_id: randomUUID(), body: text, mention_ids: mentionIds };
    return enqueueOperation({ type: 'sendTeamMessage', payload: { channelKey, body, media } });
  }

  const mentionFeature = useMentionFeature({
    text: draft.text,
    cursorIndex,
    mentionableUsers: colleagues,
    setText,
    focusInput: () => inputRef.current?.focus(),
  });
  const mediaFeature = useMediaFeature({ draftKey: channelKey, sendPart });

  return (
    <ComposerBar
      inputRef={inputRef}
      text={draft.text}
      textLimit={INTERNAL_TEXT_LIMIT}
      features={[mentionFeature, mediaFeature]}
      mentions={getMentions(draft.text)}
      onChangeText={setText}
      onCursorChange={setCursorIndex}
      onSend={() => void submitDraftText((text) => sendPart({ text }))}
    />
  );
}
