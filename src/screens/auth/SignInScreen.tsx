import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';

import { getErrorMessage } from '../../api/errorMessages';
import { ApiError } from '../../api/errors';
import { SignInFooter } from '../../components/auth/SignInFooter';
import { SignInFrame } from '../../components/auth/SignInFrame';
import { useAppContext } from '../../hooks/session/useAppContext';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Notice } from '../../ui/Notice';
import { TextButton } from '../../ui/TextButton';

const schema = z.object({
  email: z.string().trim().min(1, 'Enter your e-mail address.'),
  password: z.string().min(1, 'Enter your password.'),
});

export function SignInScreen() {
  const navigation = useNavigation();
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

  function showError(error: unknown): void {
    const type = error instanceof ApiError ? error.code : undefined;
    form.setError('root', { type, message: getErrorMessage(error) });
  }

  const signIn = form.handleSubmit((credentials) => auth.signIn(credentials).catch(showError));

  function submitForm(): void {
    if (!isSubmitting) void signIn();
  }

  return (
    <SignInFrame
      title="Welcome back"
      subtitle="Sign in to your team’s shared inbox."
      footer={<SignInFooter />}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="you@company.com"
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View style={styles.passwordGroup}>
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          labelAccessory={
            <TextButton
              label="Forgot password?"
              onPress={() =>
                navigation.navigate('PasswordReset', { email: form.getValues('email') })
              }
            />
          }
          placeholder="Your password"
          icon={Lock}
          isPassword
          isInvalid={errors.root?.type === 'invalid_credentials'}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        {errorMessage ? <Notice hue="red" icon={CircleAlert} message={errorMessage} /> : null}
      </View>
      <Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  passwordGroup: { gap: spacing.cardGap, paddingBottom: spacing.xs },
});
