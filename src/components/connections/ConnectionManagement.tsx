import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';

import { metaGuides } from './metaGuides';
import { WebhookSetup } from './WebhookSetup';
import { WidgetSnippet } from './WidgetSnippet';
import { archiveConnection, type Connection } from '../../api/connections';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { showToast } from '../../ui/toast';
import { RemoveButton } from '../common/RemoveButton';

const ARCHIVE_MESSAGE =
  'You’ll stop receiving its messages and can’t reply in its conversations. Their history is kept.';

type Props = { connection: Connection };

export function ConnectionManagement({ connection }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id, channel, label } = connection;
  const guide = metaGuides[channel];

  return (
    <>
      {guide && (
        <>
          <View>
            <SectionLabel title="Webhook" />
            <WebhookSetup channel={channel} location={guide.webhookLocation} />
          </View>
          <Card isFlush>
            <CardRow
              icon={KeyRound}
              hue="indigo"
              title="Replace credentials"
              subtitle={isOnline ? 'Enter a new access token or app secret' : 'Needs a connection'}
              hasChevron
              isDisabled={!isOnline}
              onPress={() => navigation.navigate('ConnectionCredentials', { connection })}
            />
          </Card>
        </>
      )}
      {channel === 'webchat' && (
        <View>
          <SectionLabel title="Add it to your website" />
          <WidgetSnippet connectionId={id} />
        </View>
      )}
      <RemoveButton
        verb="Archive"
        noun="connection"
        name={label}
        message={ARCHIVE_MESSAGE}
        sendRequest={(client) => archiveConnection(client, id)}
        onRemoved={(title) => {
          showToast({ tone: 'success', title });
          if (navigation.isFocused()) navigation.goBack();
        }}
      />
    </>
  );
}
