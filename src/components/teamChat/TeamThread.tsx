import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';

import { TeamMessageOverlays, type TeamOverlay } from './TeamMessageOverlays';
import { TeamMessageRow } from './TeamMessageRow';
import { GENERAL_KEY, MAX_UNREAD_COUNT } from '../../api/teamChat';
import { useOverlayState } from '../../hooks/common/useOverlayState';
import { useUsers } from '../../hooks/directory/useDirectory';
import { useUserId } from '../../hooks/session/useRuntime';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import type { TeamChannel } from '../../hooks/teamChat/teamChannels';
import { useMarkChannelRead } from '../../hooks/teamChat/useMarkChannelRead';
import { useTeamThread } from '../../hooks/teamChat/useTeamThread';
import { useOnMessageQueued } from '../../hooks/thread/useOnMessageQueued';
import type { ScrollTarget } from '../../hooks/thread/useThreadScroll';
import type { RunPosition } from '../../lib/threadRows';
import { getQueueItemState } from '../../sync/optimistic/deliveryState';
import type { TeamThreadMessage } from '../../sync/optimistic/optimisticTeamChat';
import { EmptyView } from '../../ui/EmptyView';
import { ThreadFallback } from '../thread/ThreadFallback';
import { ThreadList } from '../thread/ThreadList';

/** For a new user whose record has not reached this phone yet. */
const UNKNOWN_AUTHOR = { name: 'Colleague', photo_url: null };

type Props = { channel: TeamChannel };

export function TeamThread({ channel }: Props) {
  const { query, entries } = useTeamThread(channel.key);
  const users = useUsers();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const [target, setTarget] = useState<ScrollTarget>();
  const { overlay, openType, openOverlay, closeOverlay } = useOverlayState<TeamOverlay>();
  const goToLatest = () => setTarget({});
  const lastStoredEntry = entries.findLast(({ item }) => !item.queueItem);
  useMarkChannelRead(channel, lastStoredEntry?.item.sequence_number ?? 0);
  useOnMessageQueued('sendTeamMessage', channel.key, goToLatest);

  function renderPlaceholder() {
    if (channel.lastMessage) return <ThreadFallback query={query} />;
    const message = describeAudience(channel);
    return <EmptyView icon={MessagesSquare} title="No messages yet" message={message} />;
  }

  function renderEntry(message: TeamThreadMessage, position: RunPosition) {
    return (
      <TeamMessageRow
        {...position}
        message={message}
        author={users.find(({ id }) => id === message.author_id) ?? UNKNOWN_AUTHOR}
        isOwn={message.author_id === userId}
        delivery={message.queueItem && getQueueItemState(message.queueItem, isOnline)}
        onOpenOverlay={openOverlay}
      />
    );
  }

  return (
    <>
      {entries.length === 0 ? (
        renderPlaceholder()
      ) : (
        // The list starts afresh when the history arrives above unsent messages.
        <ThreadList
          key={query.data ? 'loaded' : 'unsent'}
          entries={entries}
          query={query}
          unreadCount={channel.unreadCount < MAX_UNREAD_COUNT ? channel.unreadCount : 0}
          target={target}
          renderEntry={renderEntry}
          onJumpToLatest={goToLatest}
        />
      )}
      {overlay && (
        <TeamMessageOverlays overlay={overlay} openType={openType} onClose={closeOverlay} />
      )}
    </>
  );
}

function describeAudience({ key, name, colleague }: TeamChannel): string {
  if (colleague) return `Say hello. Only you and ${name} can read this chat.`;
  if (key === GENERAL_KEY) return 'Say hello. Everyone on your team can read this channel.';
  return `Say hello. The ${name} queue, supervisors and admins can read this channel.`;
}
