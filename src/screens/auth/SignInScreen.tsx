import { zodResolver } from '@hookform/resolvers/zod';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';

import { getErrorMessage } from '../../api/errorMessages';
import { setServerError } from '../../components/common/formErrors';
import { useAppContext } from '../../hooks/session/useAppContext';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';

const schema = z.object({
  email: z.string().trim().min(1, 'Enter your e-mail address.'),
  password: z.string().min(1, 'Enter your password.'),
});

export function SignInScreen() {
  const { auth } = useAppContext();
  const sessionError = useStore(auth.store, (state) => state.sessionError);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const { errors, isSubmitting, isSubmitted } = form.formState;
  const errorMessage = isSubmitted
    ? errors.root?.message
    : sessionError && getErrorMessage(sessionError);

  const submitForm = form.handleSubmit((credentials) =>
    auth.signIn(credentials).catch((error: unknown) => setServerError(form, error)),
  );

  return (
    <Screen edges={['top']}>
      <ScrollContent>
        <FormTextField control={form.control} name="email" label="E-mail" icon={Mail} />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          icon={Lock}
          isPassword
        />
        {errorMessage ? <Notice hue="red" icon={CircleAlert} message={errorMessage} /> : null}
        <Button label="Sign in" isBusy={isSubmitting} onPress={() => void submitForm()} />
      </ScrollContent>
    </Screen>
  );
}
