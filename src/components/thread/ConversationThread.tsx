import MessageCircle from 'lucide-react-native/icons/message-circle';

import { MessageRow } from './MessageRow';
import { SystemEventRow } from './SystemEventRow';
import { ThreadFallback } from './ThreadFallback';
import { ThreadList } from './ThreadList';
import { ThreadProvider } from './ThreadProvider';
import type { Conversation } from '../../api/conversations';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useFailureHaptic } from '../../hooks/thread/useFailureHaptic';
import { useHighlightedId } from '../../hooks/thread/useHighlightedId';
import { useMarkRead } from '../../hooks/thread/useMarkRead';
import { useOnMessageQueued } from '../../hooks/thread/useOnMessageQueued';
import { isMessage, type ThreadItem, useThreadEntries } from '../../hooks/thread/useThreadEntries';
import { useThreadWindow } from '../../hooks/thread/useThreadWindow';
import type { RunPosition } from '../../lib/threadRows';
import { getDeliveryState } from '../../sync/optimistic/deliveryState';
import { EmptyView } from '../../ui/EmptyView';

type Props = { conversation: Conversation; linkedMessageId?: string };

export function ConversationThread({ conversation, linkedMessageId }: Props) {
  const { query, anchorId, target, isOpeningLink, goToMessage, goToLatest } = useThreadWindow(
    conversation.id,
    linkedMessageId,
  );
  const entries = useThreadEntries(conversation.id, query.data);
  const highlightedId = useHighlightedId(target);
  const isOnline = useIsOnline();
  const isLoaded = query.data !== undefined;
  useMarkRead(conversation, isLoaded && !isOpeningLink && !query.hasPreviousPage);
  useFailureHaptic(conversation.id);
  useOnMessageQueued('sendMessage', conversation.id, goToLatest);

  if (isOpeningLink || (!isLoaded && entries.length === 0)) return <ThreadFallback query={query} />;
  if (entries.length === 0) {
    const message = `What you and ${conversation.contact.name} write will appear here.`;
    return <EmptyView icon={MessageCircle} title="No messages yet" message={message} />;
  }

  function renderEntry(item: ThreadItem, position: RunPosition) {
    if (!isMessage(item)) return <SystemEventRow event={item} />;
    return (
      <MessageRow
        {...position}
        message={item}
        delivery={getDeliveryState(item, isOnline)}
        isHighlighted={item.id === highlightedId}
      />
    );
  }

  return (
    <ThreadProvider conversation={conversation} goToMessage={goToMessage}>
      {/* Another window has no rows in common with this one, so the list starts afresh. */}
      <ThreadList
        key={isLoaded ? (anchorId ?? 'latest') : 'unsent'}
        entries={entries}
        query={query}
        unreadCount={conversation.unread}
        target={target}
        renderEntry={renderEntry}
        onJumpToLatest={goToLatest}
      />
    </ThreadProvider>
  );
}
