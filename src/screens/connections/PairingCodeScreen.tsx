import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { requestPairingCode } from '../../api/connections';
import { FormScreen } from '../../components/common/FormScreen';
import { PairingCode } from '../../components/connections/PairingCode';
import { setServerError } from '../../hooks/common/formErrors';
import { useConnections } from '../../hooks/directory/useDirectory';
import { useServerMutation } from '../../hooks/sync/useServerMutation';
import { FormTextField } from '../../ui/FormTextField';

const schema = z.object({
  phone: z.string().trim().min(1, 'Enter the number of the phone to link.'),
});

type Props = StaticScreenProps<{ connectionId: string }>;

export function PairingCodeScreen({ route }: Props) {
  const { connectionId } = route.params;
  const navigation = useNavigation();
  const connection = useConnections().find(({ id }) => id === connectionId);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { phone: '' } });
  const mutation = useServerMutation((client, phone: string) =>
    requestPairingCode(client, connectionId, phone),
  );
  const code = mutation.data?.code;
  const isLinked = connection?.status === 'connected';

  useEffect(() => {
    if (isLinked) navigation.goBack();
  }, [isLinked, navigation]);

  const requestCode = form.handleSubmit(async (values) => {
    try {
      await mutation.mutateAsync(values.phone);
      // An unchanged form closes without asking whether to discard its input.
      form.reset(values);
      Keyboard.dismiss();
    } catch (error) {
      setServerError(form, error);
    }
  });

  return (
    <FormScreen
      title="Link with a code"
      subtitle={connection?.label}
      submitLabel={code ? 'Get a new code' : 'Get a code'}
      needsConnection
      formState={form.formState}
      onSubmit={requestCode}
    >
      <FormTextField
        control={form.control}
        name="phone"
        label="WhatsApp number"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
      />
      {code ? <PairingCode code={code} /> : null}
    </FormScreen>
  );
}
