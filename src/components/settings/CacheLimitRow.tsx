import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';

import { usePreference } from '../../hooks/session/useAppContext';
import { CardRow } from '../../ui/CardRow';
import { OptionSheet } from '../../ui/OptionSheet';

const options = [5, 10, 25, 50].map((sizeMb) => ({ value: sizeMb, label: `${sizeMb} MB` }));

export function CacheLimitRow() {
  const [cacheLimitMb, setCacheLimitMb] = usePreference('cacheLimitMb');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <CardRow
        icon={Gauge}
        hue="blue"
        title="Offline cache size"
        value={`${cacheLimitMb} MB`}
        hasChevron
        hasDivider
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Offline cache size"
        subtitle="When it’s full, what you opened longest ago goes first."
        options={options}
        value={cacheLimitMb}
        onSelect={setCacheLimitMb}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
