import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Contact, ContactSummary } from '../../api/contacts';
import { nameSchema, notesSchema } from '../../lib/fieldSchemas';
import { isPhoneText } from '../../lib/phones';
import { pickChangedFields } from '../../lib/pickChangedFields';
import { buildUnsentContactSummary } from '../../sync/optimistic/optimisticContacts';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

const contactSchema = z.object({
  name: nameSchema,
  phone: z
    .string()
    .trim()
    .max(50, 'This is too long for a phone number.')
    .regex(/^$|(\d\D*){7}/, 'Enter a complete phone number, with its area code.')
    .transform((phone) => phone || null),
  notes: notesSchema,
});

export type ContactFields = z.output<typeof contactSchema>;

/** `initialText` is a search that found nobody. It becomes the new contact's name or phone. */
export function useContactForm(contact: Contact | undefined, initialText = '') {
  const enqueueOperation = useEnqueueOperation();
  const isInitialPhone = isPhoneText(initialText);
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: {
      name: contact?.name ?? (isInitialPhone ? '' : initialText),
      phone: contact?.formatted_phone ?? (isInitialPhone ? initialText : ''),
      notes: contact?.notes ?? '',
    },
  });

  /** Resolves to undefined if the change could not be stored. */
  async function saveContact(fields: ContactFields): Promise<ContactSummary | undefined> {
    if (contact) {
      const body = pickChangedFields({ ...contact, phone: contact.formatted_phone }, fields);
      const payload = { contactId: contact.id, body };
      return (await enqueueOperation({ type: 'updateContact', payload })) ? contact : undefined;
    }
    const payload = { id: randomUUID(), ...fields };
    const isStored = await enqueueOperation({ type: 'createContact', payload });
    return isStored ? buildUnsentContactSummary(payload) : undefined;
  }

  return { form, saveContact };
}
