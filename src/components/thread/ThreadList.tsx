import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';
import { Platform, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DaySeparator } from './DaySeparator';
import { HistoryStatus } from './HistoryStatus';
import { JumpToLatestButton } from './JumpToLatestButton';
import { RisingRow } from './RisingRow';
import { UnreadDivider } from './UnreadDivider';
import { useNextPage } from '../../hooks/common/useNextPage';
import { type ScrollTarget, useThreadScroll } from '../../hooks/thread/useThreadScroll';
import {
  buildThreadRows,
  findUnreadRange,
  type RunPosition,
  type ThreadEntry,
  type ThreadRow,
} from '../../lib/threadRows';

const fixedPosition = { startRenderingFromBottom: true };

type Props<Item> = {
  /** Oldest first. */
  entries: ThreadEntry<Item>[];
  /** Its next pages are older entries, and its previous pages newer ones. */
  query: UseInfiniteQueryResult;
  /** The divider is placed once, from the value at mount. */
  unreadCount: number;
  target?: ScrollTarget;
  /** The element should be memoized, and include the space below it. */
  renderEntry: (item: Item, position: RunPosition) => ReactElement;
  /** Should set `target` to a new empty object. */
  onJumpToLatest: () => void;
};

export function ThreadList<Item>(props: Props<Item>) {
  const { entries, query, unreadCount, target, renderEntry, onJumpToLatest } = props;
  const { hasNextPage: hasOlderEntries, hasPreviousPage: hasNewerEntries } = query;
  const [unread] = useState(() =>
    hasNewerEntries ? undefined : findUnreadRange(entries, unreadCount),
  );
  const rows = useMemo(
    () => buildThreadRows(entries, { unread, hasOlderEntries }),
    [entries, unread, hasOlderEntries],
  );
  const { listRef, initialScrollIndex, isAtEnd, unseenCount, handleScroll } = useThreadScroll(
    entries,
    rows,
    target,
  );
  const isMotionReduced = useReducedMotion();
  const followingPosition = useMemo(
    () => ({
      ...fixedPosition,
      autoscrollToBottomThreshold: 0.15,
      animateAutoScrollToBottom: !isMotionReduced,
    }),
    [isMotionReduced],
  );
  const requestOlderPage = useNextPage(query, rows.length);
  const [initialIds] = useState(() => new Set(entries.map(({ id }) => id)));
  const newestId = entries.findLast(({ id }) => !initialIds.has(id))?.id;

  function renderRow({ item: row }: ListRenderItemInfo<ThreadRow<Item>>) {
    if (row.type === 'day') return <DaySeparator time={row.time} />;
    if (row.type === 'unread') return <UnreadDivider count={row.count} />;
    const isNew = row.key === newestId;
    return <RisingRow isNew={isNew}>{renderEntry(row.item, row.position)}</RisingRow>;
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        aria-label="Message history"
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        renderScrollComponent={ChatScrollView}
        ListHeaderComponent={<HistoryStatus query={query} />}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={hasNewerEntries ? fixedPosition : followingPosition}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        onStartReachedThreshold={1}
        onStartReached={requestOlderPage}
        onEndReached={() => {
          if (hasNewerEntries) void query.fetchPreviousPage({ cancelRefetch: false });
        }}
      />
      {(!isAtEnd || hasNewerEntries) && (
        <JumpToLatestButton
          newCount={hasNewerEntries ? unreadCount : unseenCount}
          onPress={onJumpToLatest}
        />
      )}
    </View>
  );
}

/** The keyboard covers the bottom safe area, so the content rises by that much less. */
function ChatScrollView(props: ScrollViewProps) {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
