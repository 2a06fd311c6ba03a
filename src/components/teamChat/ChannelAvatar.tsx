import Hash from 'lucide-react-native/icons/hash';

import type { TeamChannel } from '../../hooks/teamChat/teamChannels';
import { IconTile } from '../../ui/IconTile';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = { channel: TeamChannel; size: number };

export function ChannelAvatar({ channel: { colleague, hue, isClosed }, size }: Props) {
  if (!colleague) return <IconTile icon={Hash} hue={hue} size={size} />;
  const presence = isClosed ? undefined : colleague.availability;
  return <PersonAvatar person={colleague} size={size} presence={presence} isMuted={isClosed} />;
}
