import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/session/useRuntime';
import { useDeleteUnsentMessage } from '../../hooks/sync/useDeleteUnsentMessage';
import { canDeleteItem } from '../../stores/outboundQueue';
import { getDefinition, type QueueItem } from '../../sync/operations/operations';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { copyText } from '../common/copyText';

const buttonProps = { variant: 'neutral', size: 'pill' } as const;

type Props = { item: QueueItem };

export function UnsentItemActions({ item }: Props) {
  const { sender } = useRuntime();
  const deleteUnsentMessage = useDeleteUnsentMessage();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const typedText = getDefinition(item).getTypedText?.(item.payload);

  return (
    <View style={styles.actions}>
      {typedText ? (
        <Button {...buttonProps} label="Copy" onPress={() => void copyText(typedText)} />
      ) : null}
      {canDeleteItem(item) && (
        <Button {...buttonProps} label="Delete" onPress={() => setIsDialogOpen(true)} />
      )}
      {item.attemptCount > 0 && item.state !== 'sending' && (
        <Button
          {...buttonProps}
          label="Retry"
          icon={RotateCw}
          variant="tint"
          onPress={() => void sender.retryItem(item)}
        />
      )}
      <Dialog
        isOpen={isDialogOpen}
        icon={Trash}
        title="Delete without sending?"
        message="It’s saved only on this phone, so it can’t be recovered."
        confirmLabel="Delete"
        isDestructive
        onClose={() => setIsDialogOpen(false)}
        onConfirm={() => deleteUnsentMessage(item.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
