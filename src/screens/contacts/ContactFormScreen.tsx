import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Contact, ContactSummary } from '../../api/contacts';
import { FormScreen } from '../../components/common/FormScreen';
import { PersonAvatar } from '../../components/common/PersonAvatar';
import { setServerError } from '../../hooks/common/formErrors';
import { notifyContactListener } from '../../hooks/contacts/useContactCreation';
import { type ContactFields, useContactForm } from '../../hooks/contacts/useContactForm';
import { usePhoneOwnerLookup } from '../../hooks/contacts/usePhoneOwnerLookup';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { FormTextField } from '../../ui/FormTextField';

type Props = StaticScreenProps<{
  /** The contact to edit. */
  contact?: Contact;
  initialText?: string;
  /** From useContactCreation: the form returns the contact instead of opening it. */
  listenerId?: string;
}>;

export function ContactFormScreen({ route }: Props) {
  const { contact, initialText, listenerId } = route.params;
  const navigation = useNavigation();
  const { form, saveContact } = useContactForm(contact, initialText);
  const findPhoneOwner = usePhoneOwnerLookup();
  const [duplicate, setDuplicate] = useState<Contact>();

  function leaveForm(result: ContactSummary) {
    if (listenerId) notifyContactListener(listenerId, result);
    if (listenerId || result.id === contact?.id) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Contact', { contactId: result.id }));
  }

  async function submitContact(fields: ContactFields): Promise<void> {
    const changedPhone = fields.phone === contact?.formatted_phone ? null : fields.phone;
    const phoneOwner = changedPhone ? await findPhoneOwner(changedPhone) : undefined;
    if (phoneOwner && phoneOwner.id !== contact?.id) {
      setDuplicate(phoneOwner);
      form.setError('phone', { type: 'duplicate', message: 'A contact already has this number.' });
      return;
    }
    const savedContact = await saveContact(fields);
    if (savedContact) leaveForm(savedContact);
  }

  return (
    <FormScreen
      title={contact ? 'Edit contact' : 'New contact'}
      submitLabel={contact ? 'Save changes' : 'Add contact'}
      formState={form.formState}
      isSubmitDisabled={contact && !form.formState.isDirty}
      onSubmit={form.handleSubmit((fields) =>
        submitContact(fields).catch((error: unknown) => setServerError(form, error)),
      )}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!contact}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone"
        placeholder="Needed for WhatsApp and calls"
        inputMode="tel"
      />
      {duplicate && form.formState.errors.phone?.type === 'duplicate' && (
        <Card isFlush>
          <CardRow
            title={duplicate.name}
            subtitle={listenerId ? 'Use this contact' : 'Open this contact'}
            leading={<PersonAvatar person={duplicate} />}
            hasChevron
            onPress={() => leaveForm(duplicate)}
          />
        </Card>
      )}
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Only your team sees these"
        multiline
      />
    </FormScreen>
  );
}
