import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserCheck from 'lucide-react-native/icons/user-check';
import { StyleSheet } from 'react-native';

import type { Conversation } from '../../api/conversations';
import { useConversationActions } from '../../hooks/conversation/useConversationActions';
import { shadow, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';

type Props = { conversation: Conversation };

const buttons = {
  waiting: { label: 'Assign to me', icon: UserCheck, variant: 'primary' },
  resolved: { label: 'Reopen', icon: RotateCcw, variant: 'outlined' },
} as const;

export function ClaimButton({ conversation }: Props) {
  const { claimConversation } = useConversationActions(conversation);
  if (conversation.status === 'open') return null;

  return (
    <Button
      {...buttons[conversation.status]}
      hue="blue"
      size="pill"
      onPress={() => void claimConversation()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', paddingHorizontal: spacing.lg, boxShadow: shadow.floating },
});
