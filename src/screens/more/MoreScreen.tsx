import { StyleSheet } from 'react-native';

import { MoreCards } from '../../components/more/MoreCards';
import { ProfilePanel } from '../../components/more/ProfilePanel';
import { spacing } from '../../theme/tokens';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { TabHeader } from '../../ui/TabHeader';

export function MoreScreen() {
  return (
    <Screen background="page">
      <TabHeader title="More" />
      <ScrollContent contentContainerStyle={styles.content}>
        <ProfilePanel />
        <MoreCards />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.card, paddingBottom: spacing.lg },
});
