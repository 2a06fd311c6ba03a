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
      const { body } = item.payload;
      const formattedPhone = body.phone === undefined ? current.formatted_phone : body.phone;
      contactsById.set(item.partition, { ...current, ...body, formatted_phone: formattedPhone });
    }
  }
  return [...contactsById.values()];
}

/** The phone stays as typed until the server has parsed it. */
export function buildUnsentContactSummary({
  id,
  name,
  phone,
}: QueueItem<'createContact'>['payload']): ContactSummary {
  return { id, version: 0, name, phone, formatted_phone: phone, photo_url: null };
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
