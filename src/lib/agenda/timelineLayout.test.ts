import fc from 'fast-check';

import { layOutBlocks } from './timelineLayout';

function buildSegment([startMinute, minuteCount]) {
  return { item: null, startMinute, endMinute: startMinute + minuteCount };
}

function listColumns(...periods) {
  return layOutBlocks(periods.map(buildSegment)).map(
    (block) => `${block.columnIndex + 1} of ${block.columnCount}`,
  );
}

test('gives back-to-back blocks the full width', () => {
  expect(listColumns([540, 30], [570, 30])).toEqual(['1 of 1', '1 of 1']);
});

test('reuses a column once its block has ended', () => {
  expect(listColumns([540, 30], [540, 90], [570, 30])).toEqual(['1 of 2', '2 of 2', '1 of 2']);
});

test('never draws one block over another', () => {
  const period = fc.tuple(fc.nat(1400), fc.integer({ min: 1, max: 180 }));
  const property = fc.property(fc.array(period, { maxLength: 20 }), (periods) => {
    const blocks = layOutBlocks(periods.map(buildSegment));
    const collisions = blocks.flatMap((block, index) =>
      blocks
        .slice(index + 1)
        .filter((later) => later.startMinute < block.endMinute)
        .filter(
          (later) =>
            later.columnIndex === block.columnIndex || later.columnCount !== block.columnCount,
        ),
    );
    expect(collisions).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
