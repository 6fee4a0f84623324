import { EMPTY_OFFERING_DETAILS } from '@nextbell/contract/offerings';
import fc from 'fast-check';
import { createCourse, createSlot } from './schedule';

export function createOffering(code, slots, fields = {}) {
  return createCourse(code, slots, { ...EMPTY_OFFERING_DETAILS, rank: 0, ...fields });
}

/** Confined to two weekdays, so that random slots often clash. */
export const slotArbitrary = fc
  .tuple(
    fc.integer({ min: 1, max: 2 }),
    fc.integer({ min: 1, max: 7 }),
    fc.nat(2),
    fc.constantFrom('every', 'odd', 'even'),
  )
  .map(([weekday, start, extraPeriods, weeks]) =>
    createSlot(weekday, start, start + extraPeriods, { weeks }),
  );

/** Every `parity/weekday/period` that `slots` occupy. */
export function listOccupiedCells(slots) {
  return slots.flatMap(({ weekday, periodStart, periodEnd, weeks = 'every' }) =>
    (weeks === 'every' ? ['odd', 'even'] : [weeks]).flatMap(parity =>
      Array.from(
        { length: periodEnd - periodStart + 1 },
        (_, index) => `${parity}/${weekday}/${periodStart + index}`,
      ),
    ),
  );
}
