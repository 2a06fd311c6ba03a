import { useState } from 'react';

import type { InboxFilters, InboxQuery, InboxTab } from '../../api/conversations';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useIsSupervisor } from '../session/useCurrentUser';

export type RequestedQuery = InboxFilters & { tab?: InboxTab; q?: string };

/** The tab, filters and search on screen. Each new `requestedQuery` replaces all three. */
export function useInboxQuery(requestedQuery: RequestedQuery | undefined) {
  const isSupervisor = useIsSupervisor();
  const [state, setState] = useState(requestedQuery ?? {});
  const [appliedRequest, setAppliedRequest] = useState(requestedQuery);
  if (requestedQuery && requestedQuery !== appliedRequest) {
    setAppliedRequest(requestedQuery);
    setState(requestedQuery);
  }

  const { tab: selectedTab = 'mine', q: searchText = '', ...filters } = state;
  const tab = selectedTab === 'all' && !isSupervisor ? 'mine' : selectedTab;
  const debouncedText = useDebouncedValue(searchText.trim());
  // Clearing the field applies at once. An absent `q` keeps the key of the tab's cached list.
  const query: InboxQuery = { tab, ...filters, q: (searchText && debouncedText) || undefined };

  return {
    query,
    tab,
    filters,
    searchText,
    setTab: (newTab: InboxTab) => setState({ ...state, tab: newTab }),
    setSearchText: (q: string) => setState({ ...state, q }),
    setFilters: (newFilters: InboxFilters) => setState({ ...newFilters, tab, q: searchText }),
  };
}

export type InboxQueryState = ReturnType<typeof useInboxQuery>;
