import ImagePlay from 'lucide-react-native/icons/image-play';
import Video from 'lucide-react-native/icons/video';
import type { StyleProp, ViewStyle } from 'react-native';

import { OverlayLabel } from './OverlayLabel';
import { isGif, type Media } from '../../api/media';
import { formatPlaybackTime } from '../../lib/formatPlaybackTime';

type Props = { media: Media; style: StyleProp<ViewStyle> };

/** Marks the still thumbnail of a GIF or a video. */
export function PlaybackLabel({ media, style }: Props) {
  if (isGif(media)) return <OverlayLabel icon={ImagePlay} label="GIF" style={style} />;
  if (media.type !== 'video') return null;

  const label = media.duration_ms ? formatPlaybackTime(media.duration_ms) : 'Video';
  return <OverlayLabel icon={Video} label={label} style={style} />;
}
