import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { controlSize, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

type Props = { isNote?: boolean; isEditing?: boolean; isDisabled: boolean; onPress: () => void };

export function SendButton({ isNote, isEditing, ...buttonProps }: Props) {
  if (isNote) {
    const label = isEditing ? 'Save' : 'Add note';
    return <Button {...buttonProps} label={label} variant="note" size="pill" style={styles.note} />;
  }

  return (
    <IconButton
      {...buttonProps}
      icon={isEditing ? Check : ArrowUp}
      label={isEditing ? 'Save' : 'Send'}
      variant={buttonProps.isDisabled ? 'neutral' : 'primary'}
      hue="gray"
      size={controlSize.search}
    />
  );
}

const styles = StyleSheet.create({
  note: { margin: spacing.xxs },
});
