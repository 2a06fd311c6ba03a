import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';

import type { Composer } from '../../hooks/composer/useComposer';
import type { ComposerFeature } from '../composer/composerFeature';

export function useInteractiveFeature({
  conversation,
  isNote,
  isBlocked,
}: Composer): ComposerFeature {
  const navigation = useNavigation();
  if (isNote || isBlocked) return {};
  const openBuilder = () => navigation.navigate('InteractiveBuilder', { conversation });
  return { tiles: [{ label: 'Interactive', icon: ListChecks, hue: 'blue', onPress: openBuilder }] };
}
