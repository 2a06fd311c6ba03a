import { useState } from 'react';
import { StyleSheet, Text, TextInput, type TextStyle, View } from 'react-native';

import type { StyledTextInputProps } from '../../src/services/styledTextInput';

/** A textarea holds plain text only, so a copy of the text draws the styled spans over it. */
export function BrowserStyledTextInput({ spans, ...inputProps }: StyledTextInputProps) {
  const [scrollOffset, setScrollOffset] = useState(0);

  return (
    <>
      <TextInput
        {...inputProps}
        onScroll={({ target }) => setScrollOffset((target as unknown as HTMLElement).scrollTop)}
      />
      {spans.some((span) => span.style) && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Text style={[inputProps.style, { top: -scrollOffset, color: 'transparent' }]}>
            {spans.map(({ text, style }, index) => (
              <span key={index} style={style && buildStrokeStyle(style)}>
                {text}
              </span>
            ))}
          </Text>
        </View>
      )}
    </>
  );
}

/** A stroke stands in for the bold font, whose wider glyphs would not line up with the caret. */
function buildStrokeStyle({ color }: TextStyle) {
  return { color: String(color), WebkitTextStrokeWidth: 0.6 };
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
