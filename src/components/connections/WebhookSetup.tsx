import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';

import { type Channel, getConnectionSetupQuery } from '../../api/connections';
import { useApiClient } from '../../hooks/session/useRuntime';
import { iconSize, spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { Icon } from '../../ui/Icon';
import { Tag } from '../../ui/Tag';
import { copyText } from '../common/copyText';
import { Hint } from '../common/Hint';
import { StatusCard } from '../common/StatusCard';

type Props = { channel: Channel; location: string };

export function WebhookSetup({ channel, location }: Props) {
  const query = useQuery(getConnectionSetupQuery(useApiClient()));
  const setup = query.data;
  if (!setup) return <StatusCard query={query} />;

  const rows = [
    { title: 'Callback URL', text: setup.meta_callback_url },
    { title: 'Verify token', text: setup.meta_verify_token },
  ];

  return (
    <View>
      <Card isFlush>
        {rows.map(({ title, text }, index) => (
          <CardRow
            key={title}
            aria-label={`Copy ${title}`}
            title={title}
            subtitle={text}
            trailing={<Icon icon={Copy} size={iconSize.lg} color="blue" />}
            hasDivider={index > 0}
            onPress={() => void copyText(text)}
          />
        ))}
        <CardRow title="Fields to subscribe to" hasDivider>
          <View style={styles.fields}>
            {setup.meta_webhook_fields[channel]?.map((field) => (
              <Tag key={field} label={field} hue="gray" />
            ))}
          </View>
        </CardRow>
      </Card>
      <Hint
        text={`Enter these in your Meta app, under ${location}. Messages arrive once they are saved there.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.inline,
    paddingVertical: spacing.inline,
  },
});
