import { useNavigation } from '@react-navigation/native';
import Server from 'lucide-react-native/icons/server';
import { StyleSheet, View } from 'react-native';

import { usePreference } from '../../hooks/session/useAppContext';
import { formatServerUrl } from '../../lib/serverUrl';
import { controlSize, iconSize, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { TextButton } from '../../ui/TextButton';
import { Typography } from '../../ui/Typography';

export function SignInFooter() {
  const navigation = useNavigation();
  const [serverUrl] = usePreference('serverUrl');

  return (
    <>
      <Typography variant="caption" color="textHint" align="center">
        No account yet? Ask your company’s administrator.
      </Typography>
      <View style={styles.server}>
        <Icon icon={Server} size={iconSize.sm} />
        <Typography variant="caption" color="textHint" numberOfLines={1} style={styles.address}>
          {formatServerUrl(serverUrl)}
        </Typography>
        <TextButton
          label="Change"
          aria-label="Change server"
          onPress={() => navigation.navigate('ServerAddress')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  server: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    maxWidth: '100%',
    minHeight: controlSize.touchTarget,
    marginBottom: -spacing.md,
  },
  address: { flexShrink: 1 },
});
