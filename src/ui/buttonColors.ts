import type { ColorName, Hue } from '../theme/colors';

export type ButtonVariant =
  'primary' | 'tint' | 'neutral' | 'destructive' | 'outlined' | 'plain' | 'note';

type ButtonColors = { fill: ColorName; content: ColorName; outline?: ColorName };

export function getButtonColors(variant: ButtonVariant, hue?: Hue): ButtonColors {
  switch (variant) {
    case 'primary':
      return { fill: 'primary', content: 'onPrimary' };
    case 'destructive':
      return { fill: 'destructive', content: 'onPrimary' };
    case 'note':
      return { fill: 'noteButton', content: 'onNoteButton' };
    case 'tint':
      return { fill: `${hue ?? 'blue'}Tint`, content: hue ?? 'blue' };
    case 'neutral':
      return { fill: 'inset', content: hue ?? 'text' };
    case 'outlined':
      return { fill: 'card', content: hue ?? 'text', outline: 'cardOutline' };
    case 'plain':
      return { fill: 'transparent', content: hue ?? 'text' };
  }
}
