import type { DaySegment } from './daySegments';

/** The length of a free slot, and the least length at which a block is drawn. */
export const SLOT_MINUTES = 30;

type TimelineBlock<Item> = DaySegment<Item> & { columnIndex: number; columnCount: number };

/** Blocks that touch, directly or through others, form a cluster and share its width equally. */
export function layOutBlocks<Item>(segments: readonly DaySegment<Item>[]): TimelineBlock<Item>[] {
  const drawnSegments = segments
    .map((segment) => ({
      ...segment,
      endMinute: Math.max(segment.endMinute, segment.startMinute + SLOT_MINUTES),
    }))
    .sort((first, second) => first.startMinute - second.startMinute);
  return splitIntoClusters(drawnSegments).flatMap(assignColumns);
}

function splitIntoClusters<Item>(sortedSegments: DaySegment<Item>[]): DaySegment<Item>[][] {
  const clusters: DaySegment<Item>[][] = [];
  let clusterEndMinute = 0;
  for (const segment of sortedSegments) {
    if (segment.startMinute >= clusterEndMinute) clusters.push([]);
    clusters.at(-1)?.push(segment);
    clusterEndMinute = Math.max(clusterEndMinute, segment.endMinute);
  }
  return clusters;
}

function assignColumns<Item>(cluster: DaySegment<Item>[]): TimelineBlock<Item>[] {
  const columnEndMinutes: number[] = [];
  const blocks = cluster.map((segment) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= segment.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = segment.endMinute;
    return { ...segment, columnIndex };
  });
  return blocks.map((block) => ({ ...block, columnCount: columnEndMinutes.length }));
}
