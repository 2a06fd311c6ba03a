import type { ForwardTarget } from '../../hooks/forwarding/forwardTarget';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../../ui/IconTile';
import { OptionRow } from '../../ui/OptionRow';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = {
  target: ForwardTarget;
  isChecked: boolean;
  hasDivider: boolean;
  onPress: () => void;
};

export function ForwardTargetRow({ target, ...rowProps }: Props) {
  const { person, channel, icon, hue, error } = target;
  const tile = icon && <IconTile icon={icon} hue={hue} size={40} />;
  return (
    <OptionRow
      {...rowProps}
      type="checkbox"
      gutter={spacing.lg}
      option={{
        value: target.id,
        label: target.name,
        subtitle: error ?? target.subtitle,
        leading: person ? <PersonAvatar person={person} channel={channel} /> : tile,
        isDisabled: error !== undefined,
      }}
    />
  );
}
