import { StyleSheet, View } from 'react-native';

import { useCompany } from '../../hooks/session/useCompany';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { spacing } from '../../theme/tokens';
import { BrandPanel } from '../../ui/BrandPanel';
import { Typography } from '../../ui/Typography';
import { AvailabilityChip } from '../common/AvailabilityChip';
import { PersonAvatar } from '../common/PersonAvatar';
import { roleLabels } from '../common/roles';

export function ProfilePanel() {
  const user = useCurrentUser();
  const company = useCompany();

  return (
    <BrandPanel style={styles.panel}>
      <PersonAvatar person={user} size={56} />
      <View style={styles.details}>
        <View style={styles.text}>
          <Typography variant="header" color="onPrimary" numberOfLines={1}>
            {user.name}
          </Typography>
          <Typography variant="caption" color="onPrimary" numberOfLines={2}>
            {roleLabels[user.role]} · {company.name}
          </Typography>
        </View>
        <AvailabilityChip />
      </View>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // On a narrow screen the chip wraps below the text.
  text: { flexBasis: 130, flexGrow: 1 },
});
