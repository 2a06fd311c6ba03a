import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';
import { controlSize, spacing } from '../theme/tokens';

type Props = {
  /** Full-width content that scrolls above the fields, such as a preview. */
  banner?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

export function FormLayout({ banner, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The extra field height keeps the focused field's error message above the footer.
  const caretOffset = footerHeight - insets.bottom + controlSize.field;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={caretOffset}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        {banner}
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  fields: { gap: spacing.lg, padding: spacing.lg },
});
