import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ChannelAvatar } from './ChannelAvatar';
import { ChannelPreview } from './ChannelPreview';
import type { TeamChannel } from '../../hooks/teamChat/teamChannels';
import { useColors } from '../../theme/ThemeProvider';
import { controlSize, spacing } from '../../theme/tokens';
import { Divider } from '../../ui/Divider';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';
import { HighlightedText } from '../common/HighlightedText';
import { LastMessageTime } from '../common/LastMessageTime';

type Props = { channel: TeamChannel; searchText: string; hasDivider: boolean };

export const ChannelRow = memo(function ChannelRow({ channel, searchText, hasDivider }: Props) {
  const navigation = useNavigation();
  const pressedStyle = { backgroundColor: useColors().inset };
  const { lastMessage } = channel;
  const isUnread = channel.unreadCount > 0;

  function openThread(): void {
    Keyboard.dismiss();
    navigation.navigate('TeamThread', { channelKey: channel.key });
  }

  return (
    <Touchable onPress={openThread} style={styles.row} pressedStyle={pressedStyle}>
      <ChannelAvatar channel={channel} size={controlSize.touchTarget} />
      <View style={styles.lines}>
        {hasDivider && <Divider style={styles.divider} />}
        <View style={styles.titleLine}>
          <Typography
            variant="name"
            weight={isUnread ? 'bold' : 'semibold'}
            numberOfLines={1}
            style={styles.name}
          >
            <HighlightedText text={channel.name} searchText={searchText} variant="name" />
          </Typography>
          {lastMessage && <LastMessageTime time={lastMessage.created_at} isUnread={isUnread} />}
        </View>
        <ChannelPreview channel={channel} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  lines: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md, paddingRight: spacing.lg },
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
