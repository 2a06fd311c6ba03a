import type { ComponentProps } from 'react';

import { useQuickActions } from '../../hooks/conversation/useQuickActions';
import { useRuntime, useUserId } from '../../hooks/session/useRuntime';
import { useQueueItems } from '../../hooks/sync/useOutboundQueue';
import { findCachedConversation } from '../../sync/cachedRecords';
import { applyQueueToConversation } from '../../sync/optimistic/optimisticConversations';
import { ConversationSheets } from '../conversation/ConversationSheets';

type SheetsProps = ComponentProps<typeof ConversationSheets>;
type Props = Pick<SheetsProps, 'openSheet' | 'onOpenSheetChange'> & { conversationId: string };

/** Reads the conversation by id, so that a sheet stays open when its row leaves the list. */
export function RowMenu({ conversationId, ...sheetProps }: Props) {
  const userId = useUserId();
  const queueItems = useQueueItems(conversationId);
  const cachedConversation = findCachedConversation(useRuntime().queryClient, conversationId);
  if (!cachedConversation) return null;

  const conversation = applyQueueToConversation(cachedConversation, queueItems, userId);
  return <RowSheets {...sheetProps} conversation={conversation} />;
}

function RowSheets(props: SheetsProps) {
  const actions = useQuickActions(props.conversation);
  return (
    <ConversationSheets
      {...props}
      leadingActions={[actions.claim, actions.reopen, actions.markRead, actions.markUnread]}
      trailingActions={[actions.resolve, actions.resolveWithoutRating]}
    />
  );
}
