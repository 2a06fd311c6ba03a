import { View } from 'react-native';
import { z } from 'zod';

import { changePassword } from '../../api/account';
import { FormScreen } from '../../components/common/FormScreen';
import { Hint } from '../../components/common/Hint';
import { useServerForm } from '../../hooks/common/useServerForm';
import { newPasswordSchema, PASSWORD_HINT } from '../../lib/fieldSchemas';
import { FormTextField } from '../../ui/FormTextField';

const schema = z.object({
  current_password: z.string().min(1, 'Enter your current password.'),
  new_password: newPasswordSchema,
});

export function PasswordFormScreen() {
  const { form, screenProps } = useServerForm({
    schema,
    defaultValues: { current_password: '', new_password: '' },
    sendRequest: changePassword,
    successMessage: 'Password changed',
  });

  return (
    <FormScreen title="Change password" submitLabel="Save password" {...screenProps}>
      <FormTextField
        control={form.control}
        name="current_password"
        label="Current password"
        isPassword
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <View>
        <FormTextField
          control={form.control}
          name="new_password"
          label="New password"
          placeholder={PASSWORD_HINT}
          isPassword
          autoComplete="new-password"
        />
        <Hint text="This signs you out on your other phones." />
      </View>
    </FormScreen>
  );
}
