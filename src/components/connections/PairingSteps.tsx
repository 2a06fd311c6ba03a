import { StyleSheet, View } from 'react-native';

import { StepLabel } from './StepLabel';
import { spacing } from '../../theme/tokens';

type Props = { lastStep: string };

export function PairingSteps({ lastStep }: Props) {
  const steps = ['Open WhatsApp on the phone.', 'Go to Linked devices › Link a device.', lastStep];

  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <StepLabel key={step} number={index + 1} text={step} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.sm },
});
