import type { StaticScreenProps } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { type Connection, reconnectAccount } from '../../api/connections';
import { FormScreen } from '../../components/common/FormScreen';
import { AccountFields } from '../../components/connections/AccountFields';
import {
  buildCredentials,
  createConnectionSchema,
  getDefaultValues,
} from '../../components/connections/connectionForm';
import { metaGuides } from '../../components/connections/metaGuides';
import { useServerForm } from '../../hooks/common/useServerForm';
import { formatSentence } from '../../lib/formatSentence';
import { Notice } from '../../ui/Notice';

type Props = StaticScreenProps<{
  connection: Connection;
  /** Why the channel refused the stored credentials. */
  reason?: string;
}>;

export function ConnectionCredentialsScreen({ route }: Props) {
  const { connection, reason } = route.params;
  const fields = (metaGuides[connection.channel]?.fields ?? [])
    .filter(({ name }) => name !== 'external_id')
    .map((field) => ({ ...field, isOptional: true }));
  const { form, screenProps } = useServerForm({
    schema: createConnectionSchema(connection.channel, fields),
    defaultValues: getDefaultValues(connection),
    sendRequest: (client, values) =>
      reconnectAccount(client, connection.id, buildCredentials(values)),
    successMessage: 'Credentials saved',
  });

  return (
    <FormScreen
      title="Replace credentials"
      subtitle={connection.label}
      submitLabel="Check and reconnect"
      {...screenProps}
    >
      {reason ? (
        <Notice
          hue="orange"
          icon={CircleAlert}
          title="Couldn’t reconnect"
          message={formatSentence(reason)}
        />
      ) : null}
      <AccountFields control={form.control} fields={fields} placeholder="Unchanged" />
    </FormScreen>
  );
}
