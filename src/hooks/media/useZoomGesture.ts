import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DEFAULT_ZOOM_SCALE = 2.5;

type Size = { width: number; height: number };

type Options = {
  viewport: Size;
  content: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

/** Pinch, double-tap and pan. Panning is off at scale 1, so that a swipe reaches the pager. */
export function useZoomGesture({ viewport, content, isZoomed, onZoomChange }: Options) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed && scale.get() > 1) return;
    scale.set(withTiming(isZoomed ? DEFAULT_ZOOM_SCALE : 1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }, [isZoomed, scale, offsetX, offsetY]);

  const setOffset = (x: number, y: number) => {
    'worklet';
    const maxX = Math.max(content.width * scale.get() - viewport.width, 0) / 2;
    const maxY = Math.max(content.height * scale.get() - viewport.height, 0) / 2;
    offsetX.set(clamp(x, -maxX, maxX));
    offsetY.set(clamp(y, -maxY, maxY));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = newScale / scale.get();
      const x = focalX - viewport.width / 2;
      const y = focalY - viewport.height / 2;
      scale.set(newScale);
      // The point between the fingers stays where it is.
      setOffset(x + (offsetX.get() - x) * ratio, y + (offsetY.get() - y) * ratio);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setOffset(offsetX.get() + changeX, offsetY.get() + changeY),
    );

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => scheduleOnRN(onZoomChange, !isZoomed));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animatedStyle };
}
