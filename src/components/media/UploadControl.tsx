import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { OverlayButton } from './OverlayButton';
import { ProgressRing } from './ProgressRing';
import { useRuntime } from '../../hooks/session/useRuntime';
import { iconSize } from '../../theme/tokens';

type Props = { mediaId: string; progress: number; size: number };

export function UploadControl({ mediaId, progress, size }: Props) {
  const { mediaLibrary } = useRuntime();
  return (
    <View>
      <OverlayButton
        icon={X}
        label="Cancel upload"
        size={size}
        iconSize={iconSize.lg}
        onPress={() => void mediaLibrary.cancelUpload(mediaId)}
      />
      <ProgressRing progress={progress} size={size} color="onPrimary" label="Uploading" />
    </View>
  );
}
