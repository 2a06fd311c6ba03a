import type { StaticScreenProps } from '@react-navigation/native';

import { type Connection, updateConnection } from '../../api/connections';
import { FormScreen } from '../../components/common/FormScreen';
import { channelDetails } from '../../components/connections/channelDetails';
import {
  buildSettings,
  createConnectionSchema,
  getDefaultValues,
} from '../../components/connections/connectionForm';
import { SettingsFields } from '../../components/connections/SettingsFields';
import { useServerForm } from '../../hooks/common/useServerForm';

type Props = StaticScreenProps<{ connection: Connection }>;

export function EditConnectionScreen({ route }: Props) {
  const { connection } = route.params;
  const { form, screenProps } = useServerForm({
    schema: createConnectionSchema(connection.channel),
    defaultValues: getDefaultValues(connection),
    sendRequest: (client, values) => updateConnection(client, connection.id, buildSettings(values)),
    successMessage: 'Connection saved',
  });

  return (
    <FormScreen
      title="Edit connection"
      subtitle={channelDetails[connection.channel].name}
      submitLabel="Save"
      {...screenProps}
    >
      <SettingsFields control={form.control} channel={connection.channel} />
    </FormScreen>
  );
}
