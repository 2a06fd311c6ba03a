import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';

import { type Channel, createConnection } from '../../api/connections';
import { FormScreen } from '../../components/common/FormScreen';
import { Hint } from '../../components/common/Hint';
import { AccountFields } from '../../components/connections/AccountFields';
import { channelDetails } from '../../components/connections/channelDetails';
import {
  buildCredentials,
  buildSettings,
  createConnectionSchema,
  getDefaultValues,
} from '../../components/connections/connectionForm';
import { metaGuides } from '../../components/connections/metaGuides';
import { SettingsFields } from '../../components/connections/SettingsFields';
import { StepLabel } from '../../components/connections/StepLabel';
import { WebhookSetup } from '../../components/connections/WebhookSetup';
import { useServerForm } from '../../hooks/common/useServerForm';
import { useQueues } from '../../hooks/directory/useDirectory';
import { Divider } from '../../ui/Divider';
import { Notice } from '../../ui/Notice';

type Props = StaticScreenProps<{ channel: Channel }>;

export function NewConnectionScreen({ route }: Props) {
  const { channel } = route.params;
  const queues = useQueues();
  const guide = metaGuides[channel];
  const isDirect = channel === 'whatsapp_direct';
  const { form, screenProps } = useServerForm({
    schema: createConnectionSchema(channel, guide?.fields),
    defaultValues: getDefaultValues({ default_queue_id: queues[0]?.id }),
    sendRequest: (client, values) =>
      createConnection(client, {
        ...buildSettings(values),
        channel,
        external_id: values.external_id || undefined,
        credentials: buildCredentials(values),
      }),
    successMessage: 'Connection added',
    getCloseAction: ({ id }) => StackActions.replace('Connection', { connectionId: id }),
  });

  return (
    <FormScreen
      title="New connection"
      subtitle={channelDetails[channel].name}
      submitLabel={guide ? 'Check and connect' : 'Continue'}
      {...screenProps}
    >
      {isDirect && (
        <Notice
          hue="orange"
          icon={ShieldAlert}
          title="WhatsApp can ban this number"
          message="WhatsApp doesn’t approve direct links. Use one only to answer customers. If you can’t afford to lose the number, choose WhatsApp official."
        />
      )}
      {guide && (
        <>
          <View>
            <StepLabel number={1} text="Copy from Meta" isHeading />
            <Hint text="Open your app at developers.facebook.com." />
          </View>
          <AccountFields control={form.control} fields={guide.fields} />
          <Divider />
          <StepLabel number={2} text="Paste into Meta" isHeading />
          <WebhookSetup channel={channel} location={guide.webhookLocation} />
          <Divider />
          <StepLabel number={3} text="Set it up for your team" isHeading />
        </>
      )}
      <SettingsFields control={form.control} channel={channel} />
      {!guide && (
        <Notice
          message={
            isDirect
              ? 'Next, you’ll link the phone with a QR code or a pairing code.'
              : 'Next, you’ll get one line of code to paste into your website.'
          }
        />
      )}
    </FormScreen>
  );
}
