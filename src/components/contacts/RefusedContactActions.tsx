import { useMutation, useQuery } from '@tanstack/react-query';

import { type Contact, getPhoneOwnerQuery } from '../../api/contacts';
import { showErrorToast } from '../../hooks/common/showErrorToast';
import { useRuntime } from '../../hooks/session/useRuntime';
import { mergeQueuedContact } from '../../sync/mergeQueuedContact';
import type { QueueItem } from '../../sync/operations/operations';
import { Button } from '../../ui/Button';

type Props = { item: QueueItem<'createContact'>; phone: string };

/** For a contact that was added offline with a phone that is invalid or already in use. */
export function RefusedContactActions({ item, phone }: Props) {
  const runtime = useRuntime();
  const { data: phoneOwner } = useQuery(getPhoneOwnerQuery(runtime.client, phone));
  const merge = useMutation({
    mutationFn: (contact: Contact) => mergeQueuedContact(runtime, item, contact),
    onError: (error) => showErrorToast('Couldn’t use this contact', error),
  });

  function retryWithoutPhone(): void {
    void runtime.sender.retryItem({ ...item, payload: { ...item.payload, phone: null } });
  }

  return (
    <>
      {phoneOwner && (
        <Button
          label={`Use ${phoneOwner.name}`}
          size="medium"
          isBusy={merge.isPending}
          onPress={() => merge.mutate(phoneOwner)}
        />
      )}
      <Button
        label="Add without phone"
        variant="tint"
        size="medium"
        isDisabled={merge.isPending}
        onPress={retryWithoutPhone}
      />
    </>
  );
}
