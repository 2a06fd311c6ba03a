import type { ComponentProps, ReactNode } from 'react';

import type { FilterOption } from './filters';
import { iconSize } from '../../theme/tokens';
import { ChannelIcon } from '../../ui/ChannelIcon';
import { Chip } from '../../ui/Chip';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = Pick<ComponentProps<typeof Chip>, 'isSelected' | 'onPress' | 'onRemove'> & {
  option: FilterOption;
};

export function FilterChip({ option, ...chipProps }: Props) {
  const { label, dotColor } = option;
  return <Chip {...chipProps} label={label} dotColor={dotColor} leading={renderLeading(option)} />;
}

function renderLeading({ user, channel }: FilterOption): ReactNode {
  if (user) return <PersonAvatar person={user} size={iconSize.xxl} />;
  return channel && <ChannelIcon channel={channel} size={iconSize.xxl} />;
}
