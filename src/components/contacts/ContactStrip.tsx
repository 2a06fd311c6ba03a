import { usePrefetchQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { getContactQuery } from '../../api/contacts';
import { useApiClient } from '../../hooks/session/useRuntime';
import { spacing } from '../../theme/tokens';
import { NextAppointmentLink } from '../agenda/NextAppointmentLink';
import { OpenDealLink } from '../pipeline/OpenDealLink';

type Props = { contactId: string };

/** The contact's open deal and next appointment. Without either, the strip has no height. */
export function ContactStrip({ contactId }: Props) {
  // The contact of a conversation that has been opened can then be opened offline.
  usePrefetchQuery(getContactQuery(useApiClient(), contactId));
  return (
    <View style={styles.strip}>
      <OpenDealLink contactId={contactId} />
      <NextAppointmentLink contactId={contactId} />
    </View>
  );
}

const styles = StyleSheet.create({
  // An offset, unlike padding, leaves space below the links without giving an empty strip a height.
  strip: {
    top: -spacing.xs,
    flexDirection: 'row',
    gap: spacing.inline,
    paddingHorizontal: spacing.card,
  },
});
