import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ThemeProvider';
import { radius, shadow } from '../../theme/tokens';
import { ChannelIcon } from '../../ui/ChannelIcon';
import { LogoMark } from '../../ui/LogoMark';

const tiles = [
  { channel: 'whatsapp', size: 42, rotate: '-10deg', position: { top: 22, left: -13 } },
  { channel: 'instagram', size: 36, rotate: '10deg', position: { top: 14, right: -7 } },
  { channel: 'messenger', size: 34, rotate: '8deg', position: { bottom: 24, left: -5 } },
  { channel: 'webchat', size: 40, rotate: '-8deg', position: { bottom: 26, right: -13 } },
] as const;

export function ChannelsIllustration() {
  const discStyle = [styles.disc, { backgroundColor: useColors().blueTintStrong }];
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[discStyle, styles.outerDisc]} />
      <View style={[discStyle, styles.innerDisc]} />
      <View>
        <LogoMark size={54} />
      </View>
      {tiles.map(({ channel, size, rotate, position }) => (
        <View key={channel} style={[styles.tile, position, { transform: [{ rotate }] }]}>
          <ChannelIcon channel={channel} variant="tile" size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 176, height: 176, alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill },
  outerDisc: { width: '100%', opacity: 0.45 },
  innerDisc: { width: '66%' },
  tile: { position: 'absolute', borderRadius: radius.sm, boxShadow: shadow.floating },
});
