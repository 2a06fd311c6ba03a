import { useNavigation } from '@react-navigation/native';
import { usePrefetchQuery } from '@tanstack/react-query';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import { StyleSheet, View } from 'react-native';

import { ContactStripItem } from './ContactStripItem';
import { getContactQuery } from '../../api/contacts';
import { useDeals } from '../../hooks/pipeline/useDeals';
import { useCompany } from '../../hooks/session/useCompany';
import { useApiClient } from '../../hooks/session/useRuntime';
import { formatMoney } from '../../lib/money';
import { spacing } from '../../theme/tokens';

type Props = { contactId: string };

/** The contact's open deal and next appointment. Without either, the strip has no height. */
export function ContactStrip({ contactId }: Props) {
  const navigation = useNavigation();
  const { currency } = useCompany();
  const deal = useDeals({ contact_id: contactId }).deals.find(({ closed_at }) => !closed_at);
  // The contact of a conversation that has been opened can then be opened offline.
  usePrefetchQuery(getContactQuery(useApiClient(), contactId));

  return (
    <View style={styles.strip}>
      {deal && (
        <ContactStripItem
          icon={CircleDollarSign}
          hue="blue"
          label="Open deal"
          title={deal.title}
          value={formatMoney(deal.value, currency)}
          onPress={() => navigation.navigate('Deal', { dealId: deal.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.inline, paddingHorizontal: spacing.md },
});
