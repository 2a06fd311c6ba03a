import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PairingQrCode } from './PairingQrCode';
import { PairingSteps } from './PairingSteps';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';

type Props = { connectionId: string };

export function PairingSection({ connectionId }: Props) {
  const navigation = useNavigation();

  return (
    <View>
      <SectionLabel title="Link the phone" />
      <Card style={styles.card}>
        <PairingQrCode connectionId={connectionId} />
        <PairingSteps lastStep="Point its camera at this code." />
        <Button
          label="Link with a code instead"
          variant="tint"
          size="medium"
          onPress={() => navigation.navigate('PairingCode', { connectionId })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
