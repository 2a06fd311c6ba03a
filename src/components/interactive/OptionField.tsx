import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  type InteractiveValues,
  MAX_DESCRIPTION_LENGTH,
  optionRules,
} from '../../hooks/interactive/interactiveSchema';
import { capitalizeText } from '../../lib/capitalizeText';
import { spacing } from '../../theme/tokens';
import { FormTextField } from '../../ui/FormTextField';
import { IconButton } from '../../ui/IconButton';
import { Typography } from '../../ui/Typography';

type Props = {
  control: Control<InteractiveValues>;
  kind: InteractiveValues['kind'];
  index: number;
  onRemove?: () => void;
};

export function OptionField({ control, kind, index, onRemove }: Props) {
  const option = useWatch({ control, name: 'options' })[index];
  const { noun, maxTitleLength } = optionRules[kind];
  const name = `${noun} ${index + 1}`;
  const label = capitalizeText(name);

  return (
    <View>
      <FormTextField
        control={control}
        name={`options.${index}.title`}
        label={label}
        isLabelHidden
        placeholder={label}
        trailing={
          <>
            <Counter text={option?.title} limit={maxTitleLength} />
            {onRemove && (
              <IconButton
                icon={CircleMinus}
                label={`Remove ${name}`}
                variant="plain"
                iconColor="textHint"
                onPress={onRemove}
                style={styles.remove}
              />
            )}
          </>
        }
      />
      {kind === 'list' && (
        <FormTextField
          control={control}
          name={`options.${index}.description`}
          label={`Description of ${name}`}
          isLabelHidden
          placeholder="Description (optional)"
          trailing={<Counter text={option?.description} limit={MAX_DESCRIPTION_LENGTH} />}
          style={styles.description}
        />
      )}
    </View>
  );
}

function Counter({ text = '', limit }: { text?: string; limit: number }) {
  const { length } = text.trim();
  return (
    <Typography variant="footnote" color={length > limit ? 'red' : 'textHint'} isTabular>
      {length}/{limit}
    </Typography>
  );
}

const styles = StyleSheet.create({
  remove: { marginHorizontal: -spacing.sm },
  description: { marginVertical: spacing.inline, marginLeft: spacing.lg },
});
