import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/ThemeProvider';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { BackgroundContext } from '../../ui/BackgroundContext';
import { MaxFontScaleContext } from '../../ui/MaxFontScaleContext';

type Props = { children: ReactNode };

/** Goes below a ThreadList, and moves over it with the keyboard. */
export function ComposerDock({ children }: Props) {
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors()[useContext(BackgroundContext)];

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.dock, { backgroundColor, paddingBottom: insets.bottom + spacing.sm }]}
    >
      <LinearGradient colors={[`${backgroundColor}00`, backgroundColor]} style={styles.fade} />
      <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: { gap: spacing.sm, paddingHorizontal: spacing.md },
  fade: {
    position: 'absolute',
    top: -spacing.md,
    left: 0,
    right: 0,
    height: spacing.md,
    pointerEvents: 'none',
  },
});
