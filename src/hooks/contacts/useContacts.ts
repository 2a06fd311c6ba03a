import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getContactListQuery } from '../../api/contacts';
import { flattenPages } from '../../api/pages';
import { matchesContactSearch } from '../../lib/contactMatching';
import { sortByName } from '../../lib/sortByName';
import { getCachedContacts } from '../../sync/cachedRecords';
import { applyQueueToContacts } from '../../sync/optimistic/optimisticContacts';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useRuntime } from '../session/useRuntime';
import { useQueueItems } from '../sync/useOutboundQueue';

/** Until the server answers, and offline, the contacts stored on the phone are searched. */
export function useContacts(typedText: string) {
  const { client, queryClient, session } = useRuntime();
  const searchText = useDebouncedValue(typedText.trim());
  const query = useInfiniteQuery(getContactListQuery(client, searchText));
  const queueItems = useQueueItems();
  const { data } = query;

  const contacts = useMemo(() => {
    const fetchedContacts = data && flattenPages(data);
    const fetchedIds = new Set(fetchedContacts?.map(({ id }) => id));
    const candidates = fetchedContacts ?? getCachedContacts(queryClient);
    const matches = applyQueueToContacts(candidates, queueItems, session.company.id).filter(
      (contact) => fetchedIds.has(contact.id) || matchesContactSearch(contact, searchText),
    );
    return fetchedContacts || matches.length > 0 ? sortByName(matches) : undefined;
  }, [data, queryClient, queueItems, searchText, session]);

  return { contacts, searchText, query };
}
