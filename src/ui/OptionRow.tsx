import { ListRow, type ListRowProps } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { spacing } from '../theme/tokens';

export type Option<Value> = Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'hue' | 'leading' | 'isDisabled'
> & { value: Value; label: string };

type Props = Pick<ListRowProps, 'hasDivider' | 'gutter'> & {
  option: Option<unknown>;
  type: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
};

export function OptionRow({ option, type, isChecked, gutter = spacing.xl, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      role={type}
      aria-checked={isChecked}
      title={option.label}
      subtitle={option.subtitle}
      icon={option.icon}
      hue={option.hue}
      leading={option.leading}
      isDisabled={option.isDisabled}
      gutter={gutter}
      trailing={<SelectionMark type={type} isChecked={isChecked} />}
    />
  );
}
