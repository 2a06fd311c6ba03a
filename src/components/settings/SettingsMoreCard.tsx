import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';

import { controlSize, spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { IconTile } from '../../ui/IconTile';

export function SettingsMoreCard() {
  const navigation = useNavigation();

  return (
    <Card isFlush style={styles.card}>
      <CardRow
        leading={<IconTile icon={Settings} hue="gray" size={controlSize.touchTarget} />}
        title="Settings"
        subtitle="Notifications, theme, offline storage"
        hasChevron
        onPress={() => navigation.navigate('Settings')}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%' },
  row: { paddingVertical: spacing.inline },
});
