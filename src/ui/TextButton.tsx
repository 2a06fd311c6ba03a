import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';
import type { ColorName } from '../theme/colors';
import { getHitSlop } from '../theme/tokens';
import { textStyles, type TextVariant } from '../theme/typography';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  color?: ColorName;
  variant?: TextVariant;
};

export function TextButton({
  label,
  color = 'blue',
  variant = 'caption',
  ...touchableProps
}: Props) {
  return (
    <Touchable hitSlop={getHitSlop(textStyles[variant].lineHeight)} {...touchableProps}>
      <Typography variant={variant} weight="semibold" color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}
