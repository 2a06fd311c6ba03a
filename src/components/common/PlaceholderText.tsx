import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { PLACEHOLDER } from '../../lib/placeholders';
import { useColors } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';

const NO_BREAK_SPACE = '\u00a0';

type Props = ComponentProps<typeof Typography> & { text: string };

/** Tints each {{placeholder}}. Nested text takes no padding, so spaces provide it. */
export function PlaceholderText({ text, ...textProps }: Props) {
  const style = [styles.placeholder, { backgroundColor: useColors().blueTint }];
  return (
    <Typography variant="secondary" color="textSecondary" {...textProps}>
      {text.split(PLACEHOLDER).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Typography key={index} variant="footnote" weight="semibold" color="blue" style={style}>
            {`  ${part}  `.replace(/[ _]/g, NO_BREAK_SPACE)}
          </Typography>
        ),
      )}
    </Typography>
  );
}

const styles = StyleSheet.create({
  placeholder: { borderRadius: radius.xs },
});
