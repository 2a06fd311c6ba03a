import { View } from 'react-native';

import { channelDetails } from './channelDetails';
import type { Channel } from '../../api/connections';
import { spacing } from '../../theme/tokens';
import { ChannelIcon } from '../../ui/ChannelIcon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useDeferredAction } from '../../ui/useDeferredAction';
import { channelKinds } from '../common/channels';

const channels = Object.keys(channelDetails) as Channel[];

type Props = { isOpen: boolean; onClose: () => void; onSelect: (channel: Channel) => void };

export function ChannelSheet({ isOpen, onClose, onSelect }: Props) {
  const { deferAction, runDeferredAction } = useDeferredAction();

  return (
    <Sheet
      isOpen={isOpen}
      title="Connect a channel"
      isFlush
      onClose={onClose}
      onClosed={runDeferredAction}
    >
      {channels.map((channel, index) => (
        <ListRow
          key={channel}
          title={channelDetails[channel].name}
          subtitle={channelDetails[channel].summary}
          leading={
            <View aria-hidden>
              <ChannelIcon channel={channelKinds[channel]} variant="tile" size={40} />
            </View>
          }
          gutter={spacing.xl}
          hasDivider={index > 0}
          hasChevron
          onPress={() => {
            deferAction(() => onSelect(channel));
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
