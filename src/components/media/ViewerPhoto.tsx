import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { MediaImage } from './MediaImage';
import type { Media } from '../../api/media';
import { useImageSource } from '../../hooks/media/useImageSource';
import { useZoomGesture } from '../../hooks/media/useZoomGesture';

type Props = {
  media: Media;
  viewport: { width: number; height: number };
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

export function ViewerPhoto({ media, viewport, isZoomed, onZoomChange }: Props) {
  const source = useImageSource(media, 'full');
  const aspectRatio = (media.width || 1) / (media.height || 1);
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  const content = { width, height: width / aspectRatio };
  const { gesture, animatedStyle } = useZoomGesture({ viewport, content, isZoomed, onZoomChange });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label="Photo" style={styles.viewport}>
        <Animated.View style={[styles.photo, content, animatedStyle]}>
          {/* The thumbnail shows while the full photo loads, and offline. */}
          <MediaImage media={media} />
          <Image source={source} allowDownscaling={false} style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { pointerEvents: 'none' },
});
