import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';

import { ChannelAvatar } from './ChannelAvatar';
import { ColleagueSheet } from './ColleagueSheet';
import type { TeamChannel } from '../../hooks/teamChat/teamChannels';
import { capitalizeText } from '../../lib/capitalizeText';
import { controlSize, iconSize } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { StackHeader } from '../../ui/StackHeader';

type Props = { channel: TeamChannel };

export function TeamThreadHeader({ channel }: Props) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const membersButton = !channel.colleague && (
    <IconButton
      icon={UsersRound}
      iconSize={iconSize.lg}
      label="Members"
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      <StackHeader
        hasDivider
        title={channel.name}
        subtitle={formatSubtitle(channel)}
        leading={<ChannelAvatar channel={channel} size={controlSize.action} />}
        actions={membersButton}
        onBack={() => navigation.goBack()}
      />
      <ColleagueSheet
        isOpen={isSheetOpen}
        channelKey={channel.key}
        title="Members"
        subtitle={`Who sees ${channel.name} besides you`}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function formatSubtitle({ colleague, isClosed }: TeamChannel): string {
  if (isClosed) return 'Archived';
  if (!colleague) return 'Only your team sees this';
  return `${capitalizeText(colleague.availability)} · Only you two see this`;
}
