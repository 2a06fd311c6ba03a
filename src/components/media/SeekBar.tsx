import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatPlaybackTime } from '../../lib/formatPlaybackTime';
import { spacing } from '../../theme/tokens';

const SEEK_STEP_MS = 5000;
// Less than the distance at which a swipe on the bubble starts a reply.
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
  children: ReactNode;
};

export function SeekBar({ positionMs, durationMs, onSeek, children }: Props) {
  const [width, setWidth] = useState(1);
  const seekTo = (targetMs: number) => onSeek(Math.min(Math.max(targetMs, 0), durationMs));
  const seekToTouch = ({ x }: { x: number }) => seekTo((x / width) * durationMs);

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(seekToTouch),
    Gesture.Tap().runOnJS(true).maxDuration(300).onStart(seekToTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // role="slider" does not give iOS the trait that lets VoiceOver adjust the value.
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-valuetext={`${formatPlaybackTime(positionMs)} of ${formatPlaybackTime(durationMs)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekTo(positionMs + (actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS))
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.track}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The padding extends the touch target without taking space.
  track: { flex: 1, paddingVertical: spacing.md, marginVertical: -spacing.md },
});
