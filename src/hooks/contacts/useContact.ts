import { type QueryClient, useQuery } from '@tanstack/react-query';

import { type Contact, getContactQuery } from '../../api/contacts';
import { queryKeys } from '../../api/queryKeys';
import { getCachedRecords } from '../../sync/cachedRecords';
import { applyQueueToContacts } from '../../sync/optimistic/optimisticContacts';
import { useRuntime } from '../session/useRuntime';
import { useQueueItems } from '../sync/useOutboundQueue';

export function useContact(contactId: string) {
  const { client, queryClient, session } = useRuntime();
  const queueItems = useQueueItems(contactId);
  const query = useQuery({
    ...getContactQuery(client, contactId),
    initialData: () => getCachedContacts(queryClient).find(({ id }) => id === contactId),
    enabled: !queueItems.some(({ type, state }) => type === 'createContact' && state !== 'failed'),
  });
  const storedContacts = query.data ? [query.data] : [];
  const [contact] = applyQueueToContacts(storedContacts, queueItems, session.company.id);
  return { contact, query };
}

export function getCachedContacts(queryClient: QueryClient): Contact[] {
  return getCachedRecords(queryClient, queryKeys.contact, queryKeys.contactLists);
}
