import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

export type ChannelKind = 'whatsapp' | 'instagram' | 'messenger' | 'webchat';

const shapes: Record<ChannelKind, ReactNode> = {
  whatsapp: (
    <>
      <Path d="M7.2 20.6 2 22l1.4-5.1a9.9 9.9 0 1 1 3.8 3.7Z" />
      <Path
        fill="currentColor"
        stroke="none"
        d="M8.2 6.6c.5-.1 1 0 1.2.5l.9 2.1c.1.3 0 .6-.2.8l-.6.8c-.1.2-.1.4 0 .6a7.3 7.3 0 0 0 3.3 3c.2.1.4.1.6-.1l.8-1c.2-.2.5-.3.8-.2l2.1 1c.3.2.4.4.4.7-.1 1.5-1.5 2.4-2.9 2.3-3.4-.4-7.3-3.7-7.9-7.2-.2-1.4.4-2.9 1.5-3.3Z"
      />
    </>
  ),
  instagram: (
    <>
      <Rect x={2.5} y={2.5} width={19} height={19} rx={5.5} />
      <Circle cx={12} cy={12} r={4.4} />
      <Circle cx={17.4} cy={6.6} r={1.3} fill="currentColor" stroke="none" />
    </>
  ),
  messenger: (
    <Path
      fill="currentColor"
      fillRule="evenodd"
      stroke="none"
      d="M12 1C5.8 1 1 5.5 1 11.7c0 3.2 1.3 6 3.5 7.9l.3 2.7c0 .5.6.9 1.1.6l2.7-1c1.1.3 2.2.5 3.4.5 6.2 0 11-4.6 11-10.7S18.2 1 12 1ZM5.3 14.8l3.3-5.2c.5-.8 1.6-1 2.4-.4l2.6 1.9c.2.2.6.2.8 0l3.5-2.6c.5-.4 1.1.2.8.7l-3.3 5.1c-.5.8-1.6 1-2.4.4l-2.6-1.9c-.2-.2-.6-.2-.8 0l-3.5 2.7c-.5.3-1.1-.2-.8-.7Z"
    />
  ),
  webchat: (
    <>
      <Circle cx={12} cy={12} r={9.8} />
      <Path d="M2.2 12h19.6M12 2.2a14.2 14.2 0 0 0 0 19.6 14.2 14.2 0 0 0 0-19.6Z" />
    </>
  ),
};

type Props = { channel: ChannelKind; size: number; color: string };

export function ChannelGlyph({ channel, size, color }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" color={color}>
      <G fill="none" stroke="currentColor" strokeWidth={2} strokeLinejoin="round">
        {shapes[channel]}
      </G>
    </Svg>
  );
}
