import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { OptionField } from './OptionField';
import {
  formatCountLimit,
  type InteractiveValues,
  optionRules,
} from '../../hooks/interactive/interactiveSchema';
import { capitalizeText } from '../../lib/capitalizeText';
import { triggerHaptic } from '../../lib/haptics';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { SectionLabel } from '../../ui/SectionLabel';

export function OptionFields({ control }: { control: Control<InteractiveValues> }) {
  const kind = useWatch({ control, name: 'kind' });
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const [isAdditionRefused, setIsAdditionRefused] = useState(false);
  const { noun, maxCount } = optionRules[kind];
  const isFull = fields.length >= maxCount;

  function addOption(): void {
    setIsAdditionRefused(isFull);
    if (isFull) triggerHaptic('error');
    else append({ title: '', description: '' });
  }

  return (
    <View>
      <SectionLabel title={capitalizeText(`${noun}s`)} detail={`${fields.length} of ${maxCount}`} />
      <View style={styles.fields}>
        {fields.map((field, index) => (
          <OptionField
            key={field.id}
            control={control}
            kind={kind}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {isAdditionRefused && isFull && <FieldError message={formatCountLimit(kind)} />}
        <Button label={`Add ${noun}`} icon={Plus} variant="tint" onPress={addOption} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
