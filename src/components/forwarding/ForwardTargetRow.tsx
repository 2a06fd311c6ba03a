import type { ForwardTarget } from '../../hooks/forwarding/forwardTarget';
import { spacing } from '../../theme/tokens';
import { OptionRow } from '../../ui/OptionRow';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = {
  target: ForwardTarget;
  isChecked: boolean;
  hasDivider: boolean;
  onPress: () => void;
};

export function ForwardTargetRow({ target, ...rowProps }: Props) {
  const { person, channel, error } = target;
  return (
    <OptionRow
      {...rowProps}
      type="checkbox"
      gutter={spacing.lg}
      option={{
        value: target.id,
        label: target.name,
        subtitle: error ?? target.subtitle,
        icon: target.icon,
        hue: target.hue,
        leading: person && <PersonAvatar person={person} channel={channel} />,
        isDisabled: error !== undefined,
      }}
    />
  );
}
