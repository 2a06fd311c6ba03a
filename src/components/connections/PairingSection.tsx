import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PairingCodeSheet } from './PairingCodeSheet';
import { PairingQrCode } from './PairingQrCode';
import { PairingSteps } from './PairingSteps';
import type { Connection } from '../../api/connections';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';

type Props = { connection: Connection };

/** Stays mounted after the phone is linked, so that an open sheet can close. */
export function PairingSection({ connection }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPending = connection.status === 'pending';
  if (isSheetOpen && !isPending) setIsSheetOpen(false);

  return (
    <>
      {isPending && (
        <View>
          <SectionLabel title="Link the phone" />
          <Card style={styles.card}>
            <PairingQrCode connectionId={connection.id} />
            <PairingSteps lastStep="Point its camera at this code." />
            <Button
              label="Link with a code instead"
              variant="tint"
              size="medium"
              onPress={() => setIsSheetOpen(true)}
            />
          </Card>
        </View>
      )}
      <PairingCodeSheet
        connectionId={connection.id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
