import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';

type Props = { text: string };

/** An explanation below a field or a card. */
export function Hint({ text }: Props) {
  return (
    <Typography variant="caption" color="textHint" style={styles.hint}>
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.sm, paddingHorizontal: spacing.xxs },
});
