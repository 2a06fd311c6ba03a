import { type Contact, fetchContactByPhone } from '../../api/contacts';
import { isTransientError } from '../../api/errors';
import { isSamePhone } from '../../lib/phones';
import { getCachedContacts } from '../../sync/cachedRecords';
import { applyQueueToContacts } from '../../sync/optimistic/optimisticContacts';
import { useRuntime } from '../session/useRuntime';
import { useIsOnline } from '../sync/useIsOnline';
import { useQueueItems } from '../sync/useOutboundQueue';

/** Asks the server, which also validates the phone, or else the contacts stored on this phone. */
export function usePhoneOwnerLookup(): (phone: string) => Promise<Contact | undefined> {
  const { client, queryClient, session } = useRuntime();
  const isOnline = useIsOnline();
  const queueItems = useQueueItems();

  function findStoredOwner(phone: string): Contact | undefined {
    const storedContacts = getCachedContacts(queryClient);
    const contacts = applyQueueToContacts(storedContacts, queueItems, session.company.id);
    return contacts.find((contact) => isSamePhone(contact.phone, phone));
  }

  return async (phone) => {
    if (!isOnline) return findStoredOwner(phone);
    try {
      return await fetchContactByPhone(client, phone);
    } catch (error) {
      if (isTransientError(error)) return findStoredOwner(phone);
      throw error;
    }
  };
}
