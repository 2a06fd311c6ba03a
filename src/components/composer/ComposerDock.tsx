import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';

type Props = { children: ReactNode };

/** Goes below a ThreadList, and moves with the keyboard. */
export function ComposerDock({ children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.dock, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
