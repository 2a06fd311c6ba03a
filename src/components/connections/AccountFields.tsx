import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import type { ConnectionFormValues } from './connectionForm';
import type { AccountField } from './metaGuides';
import { FormTextField } from '../../ui/FormTextField';
import { Hint } from '../common/Hint';

type Props = {
  control: Control<ConnectionFormValues>;
  fields: AccountField[];
  placeholder?: string;
};

export function AccountFields({ control, fields, placeholder }: Props) {
  return fields.map(({ name, label, hint, isSecret }) => (
    <View key={name}>
      <FormTextField
        control={control}
        name={name}
        label={label}
        placeholder={placeholder}
        isPassword={isSecret}
        keyboardType={isSecret ? 'default' : 'number-pad'}
        autoComplete="off"
      />
      <Hint text={hint} />
    </View>
  ));
}
