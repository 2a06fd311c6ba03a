import { useQuery } from '@tanstack/react-query';

import { getContactQuery } from '../../api/contacts';
import { getCachedContacts } from '../../sync/cachedRecords';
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
