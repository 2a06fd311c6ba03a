import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SwipeAction } from './SwipeAction';
import type { QuickAction } from '../../hooks/conversation/useQuickActions';

const ACTION_WIDTH = 92;

type Props = {
  actions: QuickAction[];
  /** True from the start of the swipe. Setting it to false closes the row. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  children: ReactNode;
};

export function SwipeableRow({ actions, isOpen, onOpenChange, children }: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (isOpen) return swipeableRef.current?.close;
  }, [isOpen]);

  function runAction(action: QuickAction): void {
    swipeableRef.current?.close();
    action.onPress();
  }

  // Swipeable measures the container as the swipe starts. A closed row hides its buttons from
  // screen readers.
  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isOpen &&
        actions.map((action) => (
          <SwipeAction key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
