import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignLanes, countVisiblePeriods, listVisibleWeekdays } from './weekGridLayout';

const createBlock = (periodStart, periodEnd) => ({ periodStart, periodEnd });

test('only overlapping blocks share their column', () => {
  const placedBlocks = assignLanes([createBlock(3, 4), createBlock(4, 5), createBlock(6, 6)]);

  expect(placedBlocks.map(({ laneIndex, laneCount }) => `${laneIndex}/${laneCount}`)).toEqual([
    '0/2',
    '1/2',
    '0/1',
  ]);
});

test('no block covers another', () => {
  const blockArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 14 }), fc.nat(4))
    .map(([start, length]) => createBlock(start, start + length));
  fc.assert(
    fc.property(fc.array(blockArbitrary), fc.integer({ min: 1, max: 14 }), (blocks, period) => {
      const placedBlocks = assignLanes(blocks).filter(
        ({ block }) => block.periodStart <= period && period <= block.periodEnd,
      );
      expect(new Set(placedBlocks.map(placed => placed.laneIndex)).size).toBe(placedBlocks.length);
      expect(new Set(placedBlocks.map(placed => placed.laneCount)).size).toBeLessThanOrEqual(1);
    }),
  );
});

test.each([
  [[2], 1, [1, 2, 3, 4, 5]],
  [[6], 1, [1, 2, 3, 4, 5, 6]],
  [[6, 7], 7, [7, 1, 2, 3, 4, 5, 6]],
])('weekdays %j from weekday %i give the columns %j', (usedWeekdays, firstWeekday, expected) => {
  expect(listVisibleWeekdays(usedWeekdays, firstWeekday)).toEqual(expected);
});

test('evening rows appear only when used', () => {
  expect(countVisiblePeriods([createBlock(1, 2)])).toBe(9);
  expect(countVisiblePeriods([createBlock(11, 13)])).toBe(13);
});
