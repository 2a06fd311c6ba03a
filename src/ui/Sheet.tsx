import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Freeze } from './Freeze';
import { Overlay, type OverlayProps } from './Overlay';
import { SheetBackground } from './SheetBackground';
import { SheetContext, type SheetSlots } from './SheetContext';
import { SheetFooter } from './SheetFooter';
import { SheetHeader } from './SheetHeader';
import { useSheetGestureHandlers } from './useSheetGestureHandlers';
import { durationMs, spacing } from '../theme/tokens';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const openingConfig = { duration: durationMs.sheetIn, easing: Easing.out(Easing.cubic) };
const closingConfig = { duration: durationMs.sheetOut, easing: Easing.in(Easing.quad) };

export type SheetProps = OverlayProps &
  SheetSlots & {
    /** Removes the content's gutter and gap, for rows that reach the sheet's edges. */
    isFlush?: boolean;
    /** Fills the screen instead of fitting the content, which keeps `header` above the keyboard. */
    isFullHeight?: boolean;
  };

export function Sheet({ isOpen, onClosed, isFlush, isFullHeight, children, ...slots }: SheetProps) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const isOpenRef = useRef(isOpen);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(slots.footer);
  const paddingBottom = hasFooter ? footerHeight + spacing.sm : insets.bottom + spacing.md;

  useEffect(() => {
    isOpenRef.current = isOpen;
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close(closingConfig);
  }, [isOpen]);

  // BottomSheet also reports the close() call above. Only a drag occurs while isOpen is true.
  function handleSheetClose() {
    if (isOpenRef.current) slots.onClose();
  }

  return (
    <Overlay isOpen={isOpen} onClose={slots.onClose} onClosed={onClosed} hasContentFade={false}>
      <Freeze isFrozen={!isOpen}>
        <SheetContext value={{ ...slots, onFooterResize: setFooterHeight }}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose
            gestureEventsHandlersHook={useSheetGestureHandlers}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enableDynamicSizing={!isFullHeight}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            topInset={insets.top + spacing.xxl}
            animationConfigs={openingConfig}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHeader}
            footerComponent={hasFooter ? SheetFooter : undefined}
            onClose={handleSheetClose}
          >
            <BottomSheetScrollView
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
            >
              <View style={[!isFlush && styles.paddedContent, { paddingBottom }]}>{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetContext>
      </Freeze>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  paddedContent: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
});
