import CheckCheck from 'lucide-react-native/icons/check-check';
import Coffee from 'lucide-react-native/icons/coffee';
import SearchX from 'lucide-react-native/icons/search-x';

import { hasFilters } from './filters';
import { MAX_EXACT_TAB_COUNT } from '../../api/inboxQuery';
import { useInboxCounts } from '../../hooks/inbox/useInboxCounts';
import type { InboxQueryState } from '../../hooks/inbox/useInboxQuery';
import { formatCount } from '../../lib/formatCount';
import { EmptyView } from '../../ui/EmptyView';

const emptyTabs = {
  mine: {
    icon: Coffee,
    title: 'You’re all caught up',
    message: 'Conversations assigned to you appear here.',
  },
  queue: {
    icon: CheckCheck,
    title: 'Nobody is waiting',
    message: 'New conversations wait here until someone takes them.',
  },
  all: {
    icon: CheckCheck,
    title: 'Everything is resolved',
    message: 'Search or filter to find past conversations.',
  },
};

type Props = { inbox: InboxQueryState };

export function EmptyList({ inbox }: Props) {
  const waitingCount = useInboxCounts()?.queue ?? 0;
  const { q: searchText } = inbox.query;

  if (hasFilters(inbox.filters)) {
    return (
      <EmptyView
        icon={SearchX}
        title="No matches"
        message={`No conversation matches ${searchText ? 'this search and ' : ''}these filters.`}
        action={{ label: 'Clear filters', onPress: () => inbox.setFilters({}) }}
      />
    );
  }
  if (searchText) {
    const message = `No name, phone or message matches “${searchText}”.`;
    return <EmptyView icon={SearchX} title="No matches" message={message} />;
  }
  if (inbox.tab === 'mine' && waitingCount > 0) {
    return (
      <EmptyView
        title="Nothing assigned to you"
        message={`${formatCount(waitingCount, 'customer is', 'customers are', MAX_EXACT_TAB_COUNT)} waiting in the queue.`}
        action={{ label: 'Open the queue', onPress: () => inbox.setTab('queue') }}
      />
    );
  }
  return <EmptyView {...emptyTabs[inbox.tab]} />;
}
