import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { ComposerDock } from '../../components/composer/ComposerDock';
import { ClosedChannelNotice } from '../../components/teamChat/ClosedChannelNotice';
import { TeamComposer } from '../../components/teamChat/TeamComposer';
import { TeamThread } from '../../components/teamChat/TeamThread';
import { TeamThreadHeader } from '../../components/teamChat/TeamThreadHeader';
import { LostAccessView } from '../../components/thread/LostAccessView';
import { ThreadFallback } from '../../components/thread/ThreadFallback';
import { useTeamChannel } from '../../hooks/teamChat/useTeamChannels';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';

type Props = StaticScreenProps<{ channelKey: string }>;

export function TeamThreadScreen({ route }: Props) {
  const { channelKey } = route.params;
  const navigation = useNavigation();
  const { channel, query, isLoaded } = useTeamChannel(channelKey);

  if (!channel) {
    return (
      <Screen edges={['bottom']}>
        <StackHeader hasDivider title="Team chat" onBack={() => navigation.goBack()} />
        {isLoaded ? (
          <LostAccessView
            draftKey={channelKey}
            message="You’re no longer in this channel’s queue, or the queue was deleted."
          />
        ) : (
          <ThreadFallback query={query} />
        )}
      </Screen>
    );
  }

  return (
    <Screen key={channelKey}>
      <TeamThreadHeader channel={channel} />
      <TeamThread channel={channel} />
      <ComposerDock>
        {channel.isClosed ? (
          <ClosedChannelNotice channel={channel} />
        ) : (
          <TeamComposer channelKey={channelKey} />
        )}
      </ComposerDock>
    </Screen>
  );
}
