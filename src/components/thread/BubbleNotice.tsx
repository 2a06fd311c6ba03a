import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Typography } from '../../ui/Typography';
import { bubbleRowStyles } from '../bubble/BubbleFrame';

type Props = {
  text: string;
  isError?: boolean;
  deleteLabel?: string;
  onRetry?: () => void;
  onDelete?: () => void;
};

/** A line of text below an outgoing bubble, with the actions that it offers. */
export function BubbleNotice({ text, isError, deleteLabel = 'Delete', onRetry, onDelete }: Props) {
  return (
    <View style={[bubbleRowStyles.right, styles.container]}>
      <Typography
        variant="footnote"
        weight={isError ? 'medium' : 'regular'}
        color={isError ? 'red' : 'textHint'}
        align="right"
        style={styles.text}
      >
        {text}
      </Typography>
      {onRetry && (
        <View style={styles.buttons}>
          {onDelete && (
            <Button
              label={deleteLabel}
              variant="outlined"
              hue="gray"
              size="small"
              onPress={onDelete}
            />
          )}
          <Button
            label="Retry"
            icon={RotateCw}
            variant="outlined"
            hue="blue"
            size="small"
            onPress={onRetry}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.inline, paddingTop: spacing.xs },
  text: { paddingRight: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
});
