import type { QueueItem } from './operations/operations';
import type { Runtime } from './runtime';
import type { Contact } from '../api/contacts';

/** Gives the notes, deals and appointments of a refused new contact to the existing `contact`. */
export async function mergeQueuedContact(
  { queue, sender }: Runtime,
  creationItem: QueueItem<'createContact'>,
  contact: Contact,
): Promise<void> {
  const laterItems = queue.store
    .getState()
    .items.filter(
      ({ id, partition }) => partition === creationItem.partition && id !== creationItem.id,
    );
  const editedNotes = laterItems.flatMap((item) =>
    item.type === 'updateContact' ? (item.payload.body.notes ?? []) : [],
  );
  const notes = editedNotes.at(-1) ?? creationItem.payload.notes;
  if (!contact.notes.includes(notes)) {
    const payload = { contactId: contact.id, body: { notes: `${contact.notes}\n${notes}`.trim() } };
    await sender.enqueueOperation({ type: 'updateContact', payload });
  }
  for (const { id, type, payload } of laterItems) {
    if (type === 'updateContact') {
      await queue.removeItem(id);
    } else {
      const update = { partition: contact.id, payload: setContact(payload, contact) };
      await queue.updateItem(id, update as Partial<QueueItem>);
    }
  }
  // Removing it releases its partition, so it goes last.
  await queue.removeItem(creationItem.id);
}

function setContact(payload: QueueItem['payload'], contact: Contact): QueueItem['payload'] {
  const fields = { contact_id: contact.id, contact };
  if ('deal' in payload) return { ...payload, deal: { ...payload.deal, ...fields } };
  if ('appointment' in payload) {
    return { ...payload, appointment: { ...payload.appointment, ...fields } };
  }
  return payload;
}
