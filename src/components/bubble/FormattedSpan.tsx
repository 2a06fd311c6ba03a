import { Text, type TextStyle } from 'react-native';

import { useBubbleColors } from './bubbleTones';
import { openLink } from './openLink';
import type { TextFormat, TextSpan } from '../../lib/richText';
import { useColors } from '../../theme/ThemeProvider';
import { fontFamily, italicFontFamily, MONOSPACE_FONT_FAMILY } from '../../theme/typography';

type Props = { span: TextSpan };

export function FormattedSpan({ span: { text, formats, url } }: Props) {
  const accentColor = useColors()[useBubbleColors().accent];
  if (!url && formats.length === 0) return text;

  const style: TextStyle = {
    fontFamily: getFontFamily(formats),
    ...(formats.includes('monospace') && { fontSize: 14 }),
    ...(formats.includes('strikethrough') && { textDecorationLine: 'line-through' }),
    ...(formats.includes('mention') && { color: accentColor }),
    ...(url && { color: accentColor, textDecorationLine: 'underline' }),
  };

  return url ? (
    <Text role="link" onPress={() => openLink(url)} style={style}>
      {text}
    </Text>
  ) : (
    <Text style={style}>{text}</Text>
  );
}

function getFontFamily(formats: TextFormat[]): string {
  if (formats.includes('monospace')) return MONOSPACE_FONT_FAMILY;
  if (formats.includes('mention')) return fontFamily.semibold;
  const families = formats.includes('italic') ? italicFontFamily : fontFamily;
  return formats.includes('bold') ? families.bold : families.regular;
}
