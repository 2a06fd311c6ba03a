import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

type Props = {
  label: string;
  title: string;
  message: string;
  cancelLabel?: string;
  onConfirm: () => void;
};

/** Confirms a deletion that is queued. RemoveButton is for one that needs the server. */
export function DeleteButton({ label, ...dialogProps }: Props) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <View style={styles.section}>
      <Button
        label={label}
        icon={Trash2}
        variant="outlined"
        hue="red"
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        {...dialogProps}
        isOpen={isDialogOpen}
        icon={Trash2}
        confirmLabel="Delete"
        isDestructive
        onClose={() => setIsDialogOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
});
