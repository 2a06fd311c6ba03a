import { useStore } from 'zustand';

import { buildPreviewLine } from './previewLine';
import { PreviewLineView } from './PreviewLineView';
import type { Conversation } from '../../api/conversations';
import { buildMessagePreview } from '../../api/messages';
import { useRuntime, useUserId } from '../../hooks/session/useRuntime';
import { useQueueItems } from '../../hooks/sync/useOutboundQueue';
import { buildQueuedMessage } from '../../sync/optimistic/optimisticMessages';

type Props = { conversation: Conversation; searchText?: string };

export function RowPreview({ conversation, searchText }: Props) {
  const userId = useUserId();
  const draft = useStore(useRuntime().drafts.store, (drafts) => drafts[conversation.id]);
  const failedItem = useQueueItems(conversation.id)
    .filter((item) => item.type === 'sendMessage')
    .find((item) => item.state === 'failed');
  const failedMessage = failedItem && buildMessagePreview(buildQueuedMessage(failedItem, userId));
  const line = buildPreviewLine({ conversation, searchText, failedMessage, draft });

  return <PreviewLineView line={line} unread={conversation.unread} searchText={searchText} />;
}
