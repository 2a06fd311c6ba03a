import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { type Option, OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';
import { Typography } from './Typography';
import { spacing } from '../theme/tokens';

type Props<Value> = Omit<SheetProps, 'children' | 'isFlush'> & {
  options: readonly Option<Value>[];
  /** Single choice: pressing a row also closes the sheet. */
  value?: Value | null;
  /** Multiple choice: the sheet stays open until Done is pressed. */
  values?: readonly Value[];
  /** Receives the value of the pressed row. */
  onSelect?: (value: Value) => void;
  emptyMessage?: string;
  /** Rendered below the options. */
  children?: ReactNode;
};

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  values,
  onSelect,
  emptyMessage = 'Nothing to choose from yet.',
  children,
  ...sheetProps
}: Props<Value>) {
  const { onClose } = sheetProps;

  function selectOption(selectedValue: Value) {
    onSelect?.(selectedValue);
    if (!values) onClose();
  }

  return (
    <Sheet
      isFlush
      footer={values && <Button label="Done" onPress={() => onClose()} />}
      {...sheetProps}
    >
      {options.map((option, index) => (
        <OptionRow
          key={String(option.value)}
          option={option}
          type={values ? 'checkbox' : 'radio'}
          isChecked={values ? values.includes(option.value) : option.value === value}
          hasDivider={index > 0}
          onPress={() => selectOption(option.value)}
        />
      ))}
      {options.length === 0 && (
        <Typography color="textHint" align="center" style={styles.emptyMessage}>
          {emptyMessage}
        </Typography>
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { padding: spacing.xxl },
});
