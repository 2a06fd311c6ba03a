import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Server from 'lucide-react-native/icons/server';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createApiClient } from '../../api/client';
import { isServerHealthy } from '../../api/health';
import { SignInFrame } from '../../components/auth/SignInFrame';
import { usePreference, useServices } from '../../hooks/session/useAppContext';
import { formatServerUrl, parseServerUrl } from '../../lib/serverUrl';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';

const UNREACHABLE_MESSAGE = 'No Ansero server answered. Check the address and your connection.';

const schema = z.object({
  serverUrl: z
    .string()
    .transform(parseServerUrl)
    .pipe(z.string('Enter an address such as inbox.company.com.')),
});

export function ServerAddressScreen() {
  const navigation = useNavigation();
  const { fetch } = useServices();
  const [savedUrl, saveUrl] = usePreference('serverUrl');
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { serverUrl: formatServerUrl(savedUrl) },
  });

  const submitForm = form.handleSubmit(async ({ serverUrl }) => {
    if (!(await isServerHealthy(createApiClient({ fetch, serverUrl })))) {
      return form.setError('serverUrl', { message: UNREACHABLE_MESSAGE });
    }
    saveUrl(serverUrl);
    if (navigation.canGoBack()) navigation.goBack();
  });

  return (
    <SignInFrame title="Your server" subtitle="Your administrator can tell you its address.">
      <FormTextField
        control={form.control}
        name="serverUrl"
        label="Server address"
        placeholder="inbox.company.com"
        icon={Server}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Continue"
        isBusy={form.formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      {savedUrl !== '' && (
        <Button
          label="Back to sign in"
          variant="plain"
          hue="blue"
          size="medium"
          onPress={() => navigation.goBack()}
        />
      )}
    </SignInFrame>
  );
}
