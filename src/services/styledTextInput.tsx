import type { Ref } from 'react';
import { Text, TextInput, type TextInputProps, type TextStyle } from 'react-native';

export type StyledTextInputProps = TextInputProps & {
  /** The consecutive parts of `value`. */
  spans: { text: string; style?: TextStyle }[];
  ref?: Ref<TextInput>;
};

/** TextInput takes its text either from `value` or from Text children, and rejects both at once. */
export function PhoneStyledTextInput({ value, spans, ...inputProps }: StyledTextInputProps) {
  if (!spans.some((span) => span.style)) return <TextInput {...inputProps} value={value} />;

  return (
    <TextInput {...inputProps}>
      {spans.map(({ text, style }, index) => (
        <Text key={index} style={style}>
          {text}
        </Text>
      ))}
    </TextInput>
  );
}
