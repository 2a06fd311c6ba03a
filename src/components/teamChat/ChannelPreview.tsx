import AtSign from 'lucide-react-native/icons/at-sign';
import { View } from 'react-native';

import { buildPreviewContent, formatRoleAndPresence } from './teamChatText';
import { useDraft } from '../../hooks/composer/useDraft';
import { useShortNames } from '../../hooks/directory/useShortNames';
import { useUserId } from '../../hooks/session/useRuntime';
import type { TeamChannel } from '../../hooks/teamChat/teamChannels';
import { hasDraftContent } from '../../stores/drafts';
import { iconSize } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { buildDraftLine, buildMessageLine, type PreviewLine } from '../inbox/previewLine';
import { PreviewLineView } from '../inbox/PreviewLineView';

type Props = { channel: TeamChannel };

export function ChannelPreview({ channel }: Props) {
  const { colleague, lastMessage, failedMessage } = channel;
  const { draft } = useDraft(channel.key);
  const userId = useUserId();
  const shortNames = useShortNames();

  function getAuthorPrefix(authorId: string): string | undefined {
    if (authorId === userId) return 'You';
    return colleague ? undefined : shortNames[authorId];
  }

  function buildLine(): PreviewLine {
    if (failedMessage) {
      return buildMessageLine({ ...buildPreviewContent(failedMessage), status: 'failed' });
    }
    if (hasDraftContent(draft) && !channel.isClosed) return buildDraftLine(draft);
    if (!lastMessage) {
      return { text: colleague ? formatRoleAndPresence(colleague) : 'No messages yet' };
    }
    const status = lastMessage.queueItem?.state;
    const line = buildMessageLine({ ...buildPreviewContent(lastMessage), status });
    const prefix = getAuthorPrefix(lastMessage.author_id);
    return prefix ? { ...line, text: `${prefix}: ${line.text}` } : line;
  }

  return (
    <PreviewLineView line={buildLine()} unread={channel.unreadCount}>
      {channel.hasMention && (
        <View role="img" aria-label="Mentions you">
          <Icon icon={AtSign} size={iconSize.lg} color="blue" />
        </View>
      )}
    </PreviewLineView>
  );
}
