import type { Schemas } from '../../api/types';
import { isOlderVersion } from '../../lib/records';

type ContactSummary = Schemas['ContactSummary'];

export function updateEmbeddedContact<Item extends { contact: ContactSummary }>(
  item: Item,
  contact: ContactSummary,
): Item {
  const isOutdated = item.contact.id === contact.id && isOlderVersion(item.contact, contact);
  return isOutdated ? { ...item, contact } : item;
}
