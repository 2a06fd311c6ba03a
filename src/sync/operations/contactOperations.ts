import { defineOperation } from './defineOperation';
import { unwrapResponse } from '../../api/client';
import { getContactParams } from '../../api/contacts';
import type { Schemas } from '../../api/types';

type ContactCreation = Required<Schemas['ContactCreate']>;
type ContactChange = { contactId: string; body: Partial<Omit<ContactCreation, 'id'>> };

function joinTypedFields({ name, phone, notes }: ContactChange['body']): string {
  return [name, phone, notes].filter(Boolean).join('\n');
}

/** A contact shares a partition, named by its id, with its deals and appointments. */
export const contactOperations = {
  createContact: defineOperation<ContactCreation>({
    actionLabel: 'add the contact',
    getPartition: ({ id }) => id,
    getTypedText: joinTypedFields,
    isPrerequisite: true,
    send: async (client, body) => {
      const response = await client.POST('/contacts', { body });
      return [{ type: 'contact.updated', data: unwrapResponse(response) }];
    },
  }),

  updateContact: defineOperation<ContactChange>({
    actionLabel: 'save the contact',
    getPartition: ({ contactId }) => contactId,
    getTypedText: ({ body }) => joinTypedFields(body),
    send: async (client, { contactId, body }) => {
      const params = getContactParams(contactId);
      const response = await client.PATCH('/contacts/{contact_id}', { params, body });
      return [{ type: 'contact.updated', data: unwrapResponse(response) }];
    },
  }),
};
