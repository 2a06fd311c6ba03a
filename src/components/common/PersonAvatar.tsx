import { channelKinds } from './channels';
import type { Schemas } from '../../api/types';
import { useMediaSource } from '../../hooks/session/useMediaSource';
import { Avatar, type AvatarProps } from '../../ui/Avatar';
import { ChannelIcon } from '../../ui/ChannelIcon';

type Props = Omit<AvatarProps, 'name' | 'source' | 'badge'> & {
  person: { name: string; photo_url: string | null };
  channel?: Schemas['Channel'];
};

export function PersonAvatar({ person, channel, ...avatarProps }: Props) {
  return (
    <Avatar
      {...avatarProps}
      name={person.name}
      source={useMediaSource(person.photo_url)}
      badge={channel && <ChannelIcon channel={channelKinds[channel]} variant="badge" />}
    />
  );
}
