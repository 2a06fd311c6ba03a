import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConversationListFooter } from './ConversationListFooter';
import { ConversationRow } from './ConversationRow';
import { OfflineResultNotice } from './InboxNotices';
import type { Conversation, InboxQuery } from '../../api/conversations';
import { getEffectiveTab } from '../../api/inboxQuery';
import { useNextPage } from '../../hooks/common/useNextPage';
import { useInboxList } from '../../hooks/inbox/useInboxList';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';
import { OfflineView } from '../../ui/OfflineView';
import { QueryFallback } from '../common/QueryFallback';
import { searchResultListProps } from '../common/searchResultListProps';

// Otherwise the list follows the first visible row when it moves, and hides new rows above it.
const SCROLL_ANCHORING = { disabled: true };

type Props = {
  inboxQuery: InboxQuery;
  emptyView: ReactElement;
  onOpenMenu: (conversationId: string) => void;
};

export function ConversationList({ inboxQuery, emptyView, onOpenMenu }: Props) {
  const listRef = useRef<FlashListRef<Conversation>>(null);
  const { query, conversations, isOfflineResult } = useInboxList(inboxQuery);
  const refreshProps = usePullToRefresh(query.refetch);
  const requestNextPage = useNextPage(query, conversations?.length ?? 0);
  const [swipedId, setSwipedId] = useState<string>();
  const tab = getEffectiveTab(inboxQuery);
  useScrollToTop(listRef);

  const handleSwipeChange = useCallback((id: string, isSwiped: boolean) => {
    if (isSwiped) setSwipedId(id);
    else setSwipedId((currentId) => (currentId === id ? undefined : currentId));
  }, []);

  if (swipedId && !conversations?.some(({ id }) => id === swipedId)) setSwipedId(undefined);
  if (!conversations) return <QueryFallback query={query} variant="detailedRows" />;
  if (isOfflineResult && conversations.length === 0 && !inboxQuery.q) return <OfflineView />;

  return (
    <FlashList
      ref={listRef}
      {...refreshProps}
      aria-label="Conversations"
      data={conversations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ConversationRow
          conversation={item}
          tab={tab}
          searchText={inboxQuery.q}
          isSwiped={item.id === swipedId}
          onSwipeChange={handleSwipeChange}
          onOpenMenu={onOpenMenu}
        />
      )}
      ListHeaderComponent={isOfflineResult ? OfflineResultNotice : null}
      ListEmptyComponent={query.hasNextPage ? null : emptyView}
      ListFooterComponent={
        <ConversationListFooter
          query={query}
          isLongestWaitFirst={tab === 'queue' && conversations.length > 1}
        />
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...searchResultListProps}
      contentContainerStyle={styles.content}
      onScrollBeginDrag={() => setSwipedId(undefined)}
      onEndReached={requestNextPage}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
