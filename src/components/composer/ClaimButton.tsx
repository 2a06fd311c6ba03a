import { StyleSheet } from 'react-native';

import type { Conversation } from '../../api/conversations';
import { useQuickActions } from '../../hooks/conversation/useQuickActions';
import { shadow, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';

type Props = { conversation: Conversation };

export function ClaimButton({ conversation }: Props) {
  const { claim, reopen } = useQuickActions(conversation);
  const action = claim ?? reopen;
  if (!action) return null;

  return (
    <Button
      {...action}
      variant={claim ? 'primary' : 'outlined'}
      size="pill"
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', paddingHorizontal: spacing.lg, boxShadow: shadow.floating },
});
