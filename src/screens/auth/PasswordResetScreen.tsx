import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { requestPasswordReset } from '../../api/account';
import { createApiClient } from '../../api/client';
import { SignInFrame } from '../../components/auth/SignInFrame';
import { setServerError } from '../../hooks/common/formErrors';
import { usePreference, useServices } from '../../hooks/session/useAppContext';
import { emailSchema } from '../../lib/fieldSchemas';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Notice } from '../../ui/Notice';

const NO_MAIL_MESSAGE =
  'This server can’t send e-mail. Ask your administrator for a password link.';

const schema = z.object({ email: emailSchema });

type Props = StaticScreenProps<{ email: string }>;

export function PasswordResetScreen({ route }: Props) {
  const navigation = useNavigation();
  const { fetch } = useServices();
  const [serverUrl] = usePreference('serverUrl');
  const [recipient, setRecipient] = useState<string>();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: route.params });
  const { errors, isSubmitting } = form.formState;

  const requestLink = form.handleSubmit(async (body) => {
    try {
      const response = await requestPasswordReset(createApiClient({ fetch, serverUrl }), body);
      if (response.is_mail_configured) setRecipient(body.email);
      else form.setError('root', { message: NO_MAIL_MESSAGE });
    } catch (error) {
      setServerError(form, error);
    }
  });

  function submitForm(): void {
    if (!isSubmitting) void requestLink();
  }

  if (recipient) {
    return (
      <SignInFrame
        title="Check your e-mail"
        subtitle={`If ${recipient} has an account, a link to choose a new password is on its way.`}
      >
        <Notice
          icon={Clock}
          message="The link works once, for an hour. If it doesn’t arrive, look in your spam folder."
        />
        <Button label="Back to sign in" onPress={() => navigation.goBack()} />
        <Button
          label="Try another address"
          variant="plain"
          hue="blue"
          size="medium"
          onPress={() => setRecipient(undefined)}
        />
      </SignInFrame>
    );
  }

  return (
    <SignInFrame
      title="Reset your password"
      subtitle="We’ll e-mail you a link to choose a new one."
    >
      <FormTextField
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        control={form.control}
        name="email"
        label="E-mail"
        icon={Mail}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {errors.root?.message ? (
        <Notice hue="red" icon={CircleAlert} message={errors.root.message} />
      ) : null}
      <Button label="Send reset link" isBusy={isSubmitting} onPress={submitForm} />
      <Button
        label="Back to sign in"
        variant="plain"
        hue="blue"
        size="medium"
        onPress={() => navigation.goBack()}
      />
    </SignInFrame>
  );
}
