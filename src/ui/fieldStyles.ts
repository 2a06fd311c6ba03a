import { StyleSheet } from 'react-native';

import { controlSize, radius, spacing } from '../theme/tokens';
import { textStyles } from '../theme/typography';

const { fontFamily, fontSize, letterSpacing } = textStyles.message;

export const fieldStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    minHeight: controlSize.field,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  // lineHeight is omitted: it shifts the text of a single-line TextInput on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily,
    fontSize,
    letterSpacing,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
