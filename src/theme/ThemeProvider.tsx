import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

type ColorSchemeName = 'light' | 'dark';
type Props = { preference: ColorSchemeName | 'system'; children: ReactNode };

const ColorSchemeContext = createContext<ColorSchemeName>('light');

export function ThemeProvider({ preference, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useColorSchemeName(): ColorSchemeName {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return useColorSchemeName() === 'dark' ? darkColors : lightColors;
}
