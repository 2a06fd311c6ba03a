import Star from 'lucide-react-native/icons/star';
import { type Control, Controller } from 'react-hook-form';
import { View } from 'react-native';

import { channelDetails } from './channelDetails';
import type { ConnectionFormValues } from './connectionForm';
import { DefaultQueueField } from './DefaultQueueField';
import type { Channel } from '../../api/connections';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { FormTextField } from '../../ui/FormTextField';
import { Toggle } from '../../ui/Toggle';
import { Hint } from '../common/Hint';

type Props = { control: Control<ConnectionFormValues>; channel: Channel };

export function SettingsFields({ control, channel }: Props) {
  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Name"
        placeholder={channelDetails[channel].exampleLabel}
      />
      {channel === 'webchat' && (
        <View>
          <FormTextField
            control={control}
            name="sites"
            label="Websites"
            placeholder={'example.com\nwww.example.com'}
            autoCapitalize="none"
            autoCorrect={false}
            multiline
          />
          <Hint text="One address per line. The chat works only on these, so list them with and without www." />
        </View>
      )}
      <Controller
        control={control}
        name="default_queue_id"
        render={({ field }) => <DefaultQueueField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="is_rating_enabled"
        render={({ field }) => (
          <Card isFlush>
            <CardRow
              icon={Star}
              hue="orange"
              title="Ask for ratings"
              subtitle="When a conversation is resolved"
              trailing={
                <Toggle label="Ask for ratings" value={field.value} onChange={field.onChange} />
              }
            />
          </Card>
        )}
      />
    </>
  );
}
