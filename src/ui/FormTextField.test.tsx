import { zodResolver } from '@hookform/resolvers/zod';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from './FormTextField';

const schema = z.object({ password: z.string().min(8, 'Use at least 8 characters.') });

function PasswordForm() {
  const { control } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
    mode: 'onBlur',
  });
  return <FormTextField control={control} name="password" label="Password" isPassword />;
}

test('shows the validation error at the field', async () => {
  render(<PasswordForm />);

  await userEvent.type(screen.getByLabelText('Password'), 'short');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
});

test('reveals the password on request', async () => {
  render(<PasswordForm />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
