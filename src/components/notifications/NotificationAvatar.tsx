import Unplug from 'lucide-react-native/icons/unplug';

import type { AppNotification } from '../../api/notifications';
import { useMediaSource } from '../../hooks/session/useMediaSource';
import { Avatar } from '../../ui/Avatar';
import { ChannelIcon } from '../../ui/ChannelIcon';
import { IconTile } from '../../ui/IconTile';
import { channelKinds } from '../common/channels';

const SIZE = 44;

type Props = { notification: AppNotification };

export function NotificationAvatar({ notification }: Props) {
  const { kind, title, person_name, photo_url, channel } = notification;
  const isServerPath = photo_url?.startsWith('/');
  const authenticatedSource = useMediaSource(isServerPath ? photo_url : undefined);

  if (kind === 'broken_connection') return <IconTile icon={Unplug} hue="red" size={SIZE} />;
  return (
    <Avatar
      name={person_name ?? title}
      source={photo_url && !isServerPath ? { uri: photo_url } : authenticatedSource}
      size={SIZE}
      badge={channel && <ChannelIcon channel={channelKinds[channel]} variant="badge" />}
    />
  );
}
