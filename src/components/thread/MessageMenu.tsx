import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MENU_ROW_HEIGHT, type MessageAction, MessageActionList } from './MessageActionList';
import { QUICK_REACTIONS_HEIGHT } from './QuickReactions';
import { getMenuPlacement, type MenuAnchor } from '../../lib/menuPlacement';
import { spacing } from '../../theme/tokens';
import { Freeze } from '../../ui/Freeze';
import { Overlay } from '../../ui/Overlay';
import { useDeferredAction } from '../../ui/useDeferredAction';
import { bubbleRowStyles, type BubbleSide } from '../bubble/BubbleFrame';

const GAP = spacing.sm;

type Props = {
  isOpen: boolean;
  /** Undefined when the menu was opened without a gesture. */
  anchor?: MenuAnchor;
  side: BubbleSide;
  /** A QuickReactions element. */
  reactions?: ReactNode;
  /** Each runs once the menu has closed. */
  actions: MessageAction[];
  onClose: () => void;
  /** A copy of the full-width row that MessageGestures wraps. */
  children: ReactNode;
};

export function MessageMenu({
  isOpen,
  anchor,
  side,
  reactions,
  actions,
  onClose,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const margins = { marginTop: insets.top + GAP, marginBottom: insets.bottom + GAP };
  const { top, areActionsAbove } = getMenuPlacement({
    anchor: anchor ?? { top: height / 3, height: 0 },
    reactionsHeight: reactions ? QUICK_REACTIONS_HEIGHT + GAP : 0,
    actionsHeight: actions.length * MENU_ROW_HEIGHT + GAP,
    minTop: margins.marginTop,
    maxBottom: height - margins.marginBottom,
  });
  const sideStyle = [styles.controls, { alignItems: bubbleRowStyles[side].alignItems }];

  function handleSelect(action: MessageAction): void {
    deferAction(action.onPress);
    onClose();
  }

  const actionList = (
    <View style={sideStyle}>
      <MessageActionList actions={actions} onSelect={handleSelect} />
    </View>
  );

  return (
    <Overlay isOpen={isOpen} onClose={onClose} onClosed={runDeferredAction}>
      <Freeze isFrozen={!isOpen}>
        <View style={[styles.container, margins]}>
          {/* Where the column does not fit, this spacer shrinks first and then the bubble is cut. */}
          <View style={[styles.spacer, { height: top - margins.marginTop }]} />
          <View style={styles.column}>
            {areActionsAbove && actionList}
            {reactions ? <View style={sideStyle}>{reactions}</View> : null}
            <View aria-hidden style={styles.bubble}>
              {children}
            </View>
            {!areActionsAbove && actionList}
          </View>
        </View>
      </Freeze>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  spacer: { flexShrink: 1, pointerEvents: 'none' },
  column: { maxHeight: '100%', gap: GAP, pointerEvents: 'box-none' },
  controls: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  bubble: { flexShrink: 1, overflow: 'hidden', pointerEvents: 'none' },
});
