import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';

import { GENERAL_KEY } from '../../api/teamChat';
import { HeaderSearchField } from '../../components/common/HeaderSearchField';
import { ChannelList } from '../../components/teamChat/ChannelList';
import { ColleagueSheet } from '../../components/teamChat/ColleagueSheet';
import { iconSize } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function TeamChatScreen() {
  const [search, setSearch] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const composeButton = (
    <IconButton
      icon={SquarePen}
      iconSize={iconSize.lg}
      label="New direct message"
      variant="primary"
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <Screen>
      <TabHeader title="Team chat" actions={composeButton}>
        <HeaderSearchField
          value={search}
          placeholder="Search channels and people"
          onChangeText={setSearch}
        />
      </TabHeader>
      <ChannelList search={search} />
      <ColleagueSheet
        isOpen={isSheetOpen}
        channelKey={GENERAL_KEY}
        title="New direct message"
        subtitle="Only the two of you will see it"
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
