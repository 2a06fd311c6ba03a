import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { BoardColumn, COLUMN_PADDING } from './BoardColumn';
import { DragPreview } from './DragPreview';
import { MoveDealSheet } from './MoveDealSheet';
import type { Deal } from '../../api/deals';
import type { Stage } from '../../api/stages';
import { useBoardScroll } from '../../hooks/pipeline/useBoardScroll';
import { useDealDrag } from '../../hooks/pipeline/useDealDrag';
import { useMoveDeal } from '../../hooks/pipeline/useMoveDeal';
import { COLUMN_GAP, getBoardGeometry } from '../../lib/boardGeometry';
import { Tabs } from '../../ui/Tabs';

type Props = { stages: Stage[]; ownerId: string | undefined };

export function Board({ stages, ownerId }: Props) {
  const { width: windowWidth } = useWindowDimensions();
  const geometry = useMemo(
    () => getBoardGeometry(windowWidth, stages.length),
    [windowWidth, stages.length],
  );
  const { scrollRef, currentIndex, getScrollOffset, setScrollOffset, scrollToColumn } =
    useBoardScroll(geometry);
  const [dealToMove, setDealToMove] = useState<Deal>();
  const dragTranslation = useSharedValue({ x: 0, y: 0 });
  const moveDeal = useMoveDeal();

  const onDrop = useCallback(
    (deal: Deal, columnIndex: number) => {
      const stage = stages[columnIndex];
      if (stage) void moveDeal(deal, stage);
      scrollToColumn(columnIndex);
    },
    [stages, moveDeal, scrollToColumn],
  );
  const { drag, targetIndex, handlers, updateTarget } = useDealDrag({
    geometry,
    getScrollOffset,
    scrollToColumn,
    onDrop,
  });

  return (
    <>
      <Tabs
        isScrollable
        options={stages.map((stage, index) => ({ value: String(index), label: stage.name }))}
        value={String(targetIndex ?? currentIndex)}
        onChange={(index) => scrollToColumn(Number(index))}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        decelerationRate="fast"
        snapToInterval={geometry.columnStride}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => {
          setScrollOffset(nativeEvent.contentOffset.x);
          updateTarget();
        }}
        style={styles.board}
        contentContainerStyle={styles.columns}
      >
        {stages.map((stage, index) => (
          <View key={stage.id}>
            <BoardColumn
              stage={stage}
              ownerId={ownerId}
              width={geometry.columnWidth}
              draggedDealId={drag?.deal.id}
              isDropTarget={index === targetIndex}
              dragHandlers={handlers}
              dragTranslation={dragTranslation}
              onMovePress={setDealToMove}
            />
          </View>
        ))}
      </ScrollView>
      {drag && (
        <DragPreview
          {...drag}
          width={geometry.columnWidth - 2 * COLUMN_PADDING}
          translation={dragTranslation}
        />
      )}
      <MoveDealSheet deal={dealToMove} onClose={() => setDealToMove(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  columns: { gap: COLUMN_GAP, padding: COLUMN_GAP },
});
