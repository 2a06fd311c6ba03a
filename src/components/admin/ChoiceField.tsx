import { View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { FieldError } from '../../ui/FieldError';
import { type Option, OptionRow } from '../../ui/OptionRow';
import { CardSection } from '../common/CardSection';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
};

export function ChoiceField<Value extends string>({
  label,
  options,
  value,
  error,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <CardSection title={label}>
        {options.map((option, index) => (
          <OptionRow
            key={option.value}
            option={option}
            type="radio"
            isChecked={option.value === value}
            hasDivider={index > 0}
            gutter={spacing.card}
            onPress={() => onChange(option.value)}
          />
        ))}
      </CardSection>
      <FieldError message={error} />
    </View>
  );
}
