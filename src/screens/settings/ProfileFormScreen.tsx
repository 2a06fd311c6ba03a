import { View } from 'react-native';
import { z } from 'zod';

import { setProfilePhoto, updateProfile } from '../../api/account';
import { FormScreen } from '../../components/common/FormScreen';
import { Hint } from '../../components/common/Hint';
import { PhotoButton } from '../../components/common/PhotoButton';
import { useServerForm } from '../../hooks/common/useServerForm';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { nameSchema } from '../../lib/fieldSchemas';
import { FormTextField } from '../../ui/FormTextField';
import { TextField } from '../../ui/TextField';

const schema = z.object({ name: nameSchema });

export function ProfileFormScreen() {
  const user = useCurrentUser();
  const { form, screenProps } = useServerForm({
    schema,
    defaultValues: { name: user.name },
    sendRequest: updateProfile,
    successMessage: 'Profile saved',
  });

  return (
    <FormScreen title="Your profile" submitLabel="Save" {...screenProps}>
      <PhotoButton
        person={user}
        sendRequest={(client, mediaId) => setProfilePhoto(client, { media_id: mediaId })}
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
      />
      <View>
        <TextField label="E-mail" value={user.email} readOnly />
        <Hint text="Administrators change e-mail addresses in Team admin." />
      </View>
    </FormScreen>
  );
}
