import Archive from 'lucide-react-native/icons/archive';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ApiClient } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { hasErrorCode } from '../../api/errors';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useServerMutation } from '../../hooks/sync/useServerMutation';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';

const icons = { Archive, Delete: Trash2, Disable: UserRoundX };

type Props = {
  verb: keyof typeof icons;
  noun: string;
  name: string;
  /** What the removal does, for the confirmation. */
  message: string;
  sendRequest: (client: ApiClient) => Promise<unknown>;
  onRemoved: (successMessage: string) => void;
  onDestinationRequired?: () => void;
};

export function RemoveButton({
  verb,
  noun,
  name,
  message,
  sendRequest,
  onRemoved,
  onDestinationRequired,
}: Props) {
  const isOnline = useIsOnline();
  const mutation = useServerMutation(sendRequest);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  // The removal can unmount this button, after which the callbacks of mutate() would not run.
  function removeRecord(): void {
    mutation.mutateAsync().then(
      () => onRemoved(`${name} ${verb.toLowerCase()}d`),
      (error: unknown) => {
        if (hasErrorCode(error, 'destination_required')) onDestinationRequired?.();
      },
    );
  }

  return (
    <View style={styles.section}>
      {mutation.error && !hasErrorCode(mutation.error, 'destination_required') && (
        <Notice hue="red" message={getErrorMessage(mutation.error)} />
      )}
      <Button
        label={`${verb} ${noun}`}
        variant="outlined"
        hue="red"
        icon={icons[verb]}
        isBusy={mutation.isPending}
        isDisabled={!isOnline}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        icon={icons[verb]}
        title={`${verb} ${name}?`}
        message={message}
        confirmLabel={verb}
        isDestructive
        onClose={() => setIsDialogOpen(false)}
        onConfirm={removeRecord}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.cardGap, paddingTop: spacing.sm },
});
