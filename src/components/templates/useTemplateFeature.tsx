import { useNavigation } from '@react-navigation/native';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';

import type { Composer } from '../../hooks/composer/useComposer';
import { Button } from '../../ui/Button';
import type { ComposerFeature } from '../composer/composerFeature';

export function useTemplateFeature({
  conversation,
  capabilities,
  isNote,
}: Composer): ComposerFeature {
  const navigation = useNavigation();
  if (isNote || !capabilities?.has_templates) return {};
  const openPicker = () => navigation.navigate('Templates', { conversation });
  return {
    tiles: [{ label: 'Template', icon: LayoutTemplate, hue: 'green', onPress: openPicker }],
    closedWindowAction: <Button label="Choose template" size="pill" onPress={openPicker} />,
  };
}
