import type { Contact } from '../../api/contacts';
import { mapPageItems, type Pages, removeFromPages, upsertInPages } from '../../api/pages';
import { queryKeys } from '../../api/queryKeys';
import { type ChangeEvent, getRemovedId } from '../../api/sync';
import { matchesContactSearch } from '../../lib/contactMatching';
import { replaceIfOlder } from '../../lib/records';
import type { CacheWriter } from '../cacheWriter';

export function applyContactEvent(cache: CacheWriter, event: ChangeEvent): void {
  if (event.type === 'contact.updated') {
    const contact = event.data;
    const update = (current: Contact) => replaceIfOlder(current, contact);
    cache.updateQueries([...queryKeys.contact, contact.id], update);
    cache.updateQueries<Pages<Contact>>(queryKeys.contactLists, (pages, [, searchText]) =>
      matchesContactSearch(contact, searchText as string)
        ? upsertInPages(pages, contact)
        : mapPageItems(pages, update),
    );
    cache.refreshQueries(queryKeys.contactCount);
  }

  const removedId = getRemovedId(event, 'contact.updated');
  if (removedId) {
    cache.updateQueries<Pages<Contact>>(queryKeys.contactLists, (pages) =>
      removeFromPages(pages, removedId),
    );
    cache.removeQueries([...queryKeys.contact, removedId]);
    cache.refreshQueries(queryKeys.contactCount);
  }
}
