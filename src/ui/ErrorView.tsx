import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { CenteredContent } from './CenteredContent';
import { IconTile } from './IconTile';
import { Typography } from './Typography';
import { spacing } from '../theme/tokens';

type Props = { title?: string; message: string; onRetry: () => void };

export function ErrorView({ title = 'Couldn’t load this', message, onRetry }: Props) {
  return (
    <CenteredContent>
      <Card style={styles.card}>
        <IconTile icon={CircleAlert} hue="red" size={48} shape="circle" />
        <View accessible role="alert" style={styles.text}>
          <Typography variant="header" align="center">
            {title}
          </Typography>
          <Typography color="textSecondary" align="center">
            {message}
          </Typography>
        </View>
        <Button
          label="Try again"
          icon={RotateCw}
          variant="tint"
          size="medium"
          onPress={() => onRetry()}
          style={styles.button}
        />
      </Card>
    </CenteredContent>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 360,
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  text: { gap: spacing.xs },
  button: { alignSelf: 'stretch' },
});
