import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { StyleSheet } from 'react-native';

import { UnsentItemCard } from '../../components/sync/UnsentItemCard';
import { useUnsentItems } from '../../hooks/sync/useOutboundQueue';
import { spacing } from '../../theme/tokens';
import { EmptyView } from '../../ui/EmptyView';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackHeader } from '../../ui/StackHeader';

/** Keeps typed text reachable even when its conversation or record no longer is. */
export function UnsentScreen() {
  const navigation = useNavigation();
  const items = useUnsentItems();

  return (
    <Screen background="page">
      <StackHeader
        variant="close"
        title="Not sent yet"
        subtitle="Saved on this phone"
        onBack={() => navigation.goBack()}
      />
      {items.length === 0 ? (
        <EmptyView
          icon={CloudCheck}
          title="Everything is sent"
          message="Messages and changes made offline wait here until they reach the server."
        />
      ) : (
        <ScrollContent contentContainerStyle={styles.list}>
          {items.map((item) => (
            <UnsentItemCard key={item.id} item={item} />
          ))}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardGap, paddingTop: spacing.md },
});
