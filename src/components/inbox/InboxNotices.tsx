import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';

import { useUnsentItems } from '../../hooks/sync/useOutboundQueue';
import { formatCount } from '../../lib/formatCount';
import { spacing } from '../../theme/tokens';
import { Notice } from '../../ui/Notice';

export function FailedItemsNotice() {
  const navigation = useNavigation();
  const failedItems = useUnsentItems().filter((item) => item.state === 'failed');
  if (failedItems.length === 0) return null;

  const noun = failedItems.every((item) => item.type === 'sendMessage') ? 'message' : 'change';
  return (
    <Notice
      hue="red"
      icon={CircleAlert}
      message={`${formatCount(failedItems.length, noun)} couldn’t be sent`}
      action={{ label: 'Review', onPress: () => navigation.navigate('Unsent') }}
      style={styles.notice}
    />
  );
}

export function OfflineResultNotice() {
  return (
    <Notice
      hue="gray"
      icon={Smartphone}
      message="Showing only what’s saved on this phone"
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.cardGap, marginBottom: spacing.xs },
});
