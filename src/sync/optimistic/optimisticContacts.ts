import type { Contact, ContactSummary } from '../../api/contacts';
import type { QueueItem } from '../operations/operations';

export function applyQueueToContacts(
  contacts: Contact[],
  items: QueueItem[],
  companyId: string,
): Contact[] {
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  for (const item of items.filter(({ state }) => state !== 'failed')) {
    const current = contactsById.get(item.partition);
    if (item.type === 'createContact' && !current) {
      contactsById.set(item.partition, buildQueuedContact(item, companyId));
    }
    if (item.type === 'updateContact' && current) {
      contactsById.set(item.partition, applyUpdate(current, item));
    }
  }
  return [...contactsById.values()];
}

/** Returns the same record when no queued item changes its contact. */
export function applyQueueToEmbeddedContact<Item extends { contact: ContactSummary }>(
  record: Item,
  items: QueueItem[],
): Item {
  let { contact } = record;
  for (const item of items) {
    if (item.type === 'updateContact' && item.partition === contact.id && item.state !== 'failed') {
      contact = applyUpdate(contact, item);
    }
  }
  return contact === record.contact ? record : { ...record, contact };
}

/** The phone stays as typed until the server has parsed it. */
export function buildUnsentContactSummary({
  id,
  name,
  phone,
}: QueueItem<'createContact'>['payload']): ContactSummary {
  return { id, version: 0, name, phone, formatted_phone: phone, photo_url: null };
}

function applyUpdate<Item extends ContactSummary>(
  contact: Item,
  { payload: { body } }: QueueItem<'updateContact'>,
): Item {
  const formattedPhone = body.phone === undefined ? contact.formatted_phone : body.phone;
  return { ...contact, ...body, formatted_phone: formattedPhone };
}

function buildQueuedContact(item: QueueItem<'createContact'>, companyId: string): Contact {
  return {
    ...buildUnsentContactSummary(item.payload),
    company_id: companyId,
    channel_handles: {},
    notes: item.payload.notes,
    created_at: item.createdAt,
  };
}
