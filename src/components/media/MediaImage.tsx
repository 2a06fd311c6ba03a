import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Media } from '../../api/media';
import { useImageSource } from '../../hooks/media/useImageSource';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { iconSize } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';

type Props = {
  media: Media;
  /** While it is unchanged, the previous image stays until the next one has loaded. */
  recyclingKey?: string;
};

/** The thumbnail of a photo, video or sticker. It fills its parent. */
export function MediaImage({ media, recyclingKey = media.id }: Props) {
  const source = useImageSource(media, 'thumbnail');
  // The key changes with the connection, so a failed image loads again when it returns.
  const attemptKey = `${media.id}/${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  if (failedAttemptKey !== undefined && failedAttemptKey !== attemptKey) {
    setFailedAttemptKey(undefined);
  }

  if (failedAttemptKey === attemptKey) {
    return (
      <View style={[styles.image, styles.placeholder]}>
        <Icon icon={ImageOff} size={iconSize.xxxl} color="offline" />
      </View>
    );
  }
  return (
    <Image
      source={source}
      recyclingKey={recyclingKey}
      contentFit={media.type === 'sticker' ? 'contain' : 'cover'}
      cachePolicy="memory-disk"
      onError={() => setFailedAttemptKey(attemptKey)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%', pointerEvents: 'none' },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
