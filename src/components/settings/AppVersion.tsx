import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { iconSize, spacing } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';
import { Wordmark } from '../../ui/Wordmark';

export function AppVersion() {
  return (
    <View style={styles.column}>
      <Wordmark size={iconSize.lg} color="textHint" />
      <Typography variant="footnote" color="textHint">
        Version {appConfig.expo.version}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
});
