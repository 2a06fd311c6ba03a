import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';

import { usePreference } from '../../hooks/session/useAppContext';
import { capitalizeText } from '../../lib/capitalizeText';
import { CardRow } from '../../ui/CardRow';
import { OptionSheet } from '../../ui/OptionSheet';

const options = [
  {
    value: 'system',
    label: 'System',
    subtitle: 'Follows this phone',
    icon: Smartphone,
    hue: 'gray',
  },
  { value: 'light', label: 'Light', icon: Sun, hue: 'orange' },
  { value: 'dark', label: 'Dark', icon: Moon, hue: 'indigo' },
] as const;

export function ThemeRow() {
  const [theme, setTheme] = usePreference('theme');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <CardRow
        icon={Moon}
        hue="indigo"
        title="Theme"
        value={capitalizeText(theme)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Theme"
        options={options}
        value={theme}
        onSelect={setTheme}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
