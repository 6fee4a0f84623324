import { sortBy } from '../collections';

interface PeriodRange {
  periodStart: number;
  periodEnd: number;
}

export interface PlacedBlock<Block> {
  block: Block;
  laneIndex: number;
  /** The number of lanes that the block's group of overlapping blocks needs. */
  laneCount: number;
}

const LAST_WORKDAY = 5;
const LAST_DAYTIME_PERIOD = 9;

/** All seven ISO weekdays, starting at `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
}

/** Monday to Friday, and the weekend days in `usedWeekdays`. */
export function listVisibleWeekdays(usedWeekdays: number[], firstWeekday: number): number[] {
  return listWeekdays(firstWeekday).filter(
    weekday => weekday <= LAST_WORKDAY || usedWeekdays.includes(weekday),
  );
}

/** The daytime periods, and the evening up to the last period in use. */
export function countVisiblePeriods(blocks: readonly PeriodRange[]): number {
  return Math.max(LAST_DAYTIME_PERIOD, ...blocks.map(block => block.periodEnd));
}

function groupOverlappingBlocks<Block extends PeriodRange>(blocks: readonly Block[]): Block[][] {
  const groups: Block[][] = [];
  let groupEnd = 0;
  for (const block of sortBy(blocks, ({ periodStart }) => periodStart)) {
    if (block.periodStart > groupEnd) groups.push([]);
    groups.at(-1)?.push(block);
    groupEnd = Math.max(groupEnd, block.periodEnd);
  }
  return groups;
}

/** Puts the overlapping blocks of one day side by side, in as few lanes as possible. */
export function assignLanes<Block extends PeriodRange>(
  blocks: readonly Block[],
): PlacedBlock<Block>[] {
  return groupOverlappingBlocks(blocks).flatMap(group => {
    const laneEnds: number[] = [];
    const placements = group.map(block => {
      const freeIndex = laneEnds.findIndex(laneEnd => laneEnd < block.periodStart);
      const laneIndex = freeIndex >= 0 ? freeIndex : laneEnds.length;
      laneEnds[laneIndex] = block.periodEnd;
      return { block, laneIndex };
    });
    return placements.map(placement => ({ ...placement, laneCount: laneEnds.length }));
  });
}

export interface WeekGridColumn<Block> {
  weekday: number;
  placedBlocks: PlacedBlock<Block>[];
  /** At least 1. A column's width is proportional to it. */
  laneCount: number;
}

export function buildColumns<Block extends PeriodRange & { weekday: number }>(
  blocks: readonly Block[],
  weekdays: number[],
): WeekGridColumn<Block>[] {
  return weekdays.map(weekday => {
    const placedBlocks = assignLanes(blocks.filter(block => block.weekday === weekday));
    const laneCount = Math.max(1, ...placedBlocks.map(placed => placed.laneCount));
    return { weekday, placedBlocks, laneCount };
  });
}
