import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCourse, createSlot } from '../../../test/support/schedule';
import { areSlotsClashing, listClashingCourses, listFreeSlots } from './clashes';

const slotArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 14 }), fc.nat(3))
  .map(([start, length]) => createSlot(1, start, Math.min(start + length, 14)));

test('odd and even weeks do not clash', () => {
  const oddSlot = createSlot(2, 3, 4, { weeks: 'odd' });

  expect(areSlotsClashing(oddSlot, { ...oddSlot, weeks: 'even' })).toBe(false);
});

test('odd weeks clash with every week', () => {
  expect(areSlotsClashing(createSlot(2, 3, 4, { weeks: 'odd' }), createSlot(2, 4, 5))).toBe(true);
});

test('a course without slots clashes with nothing', () => {
  const courses = [createCourse('Project', []), createCourse('A', [createSlot(2, 3, 4)])];

  expect(listClashingCourses(courses[0], courses)).toEqual([]);
});

test('every period is either busy or in exactly one free slot', () => {
  fc.assert(
    fc.property(fc.array(slotArbitrary), fc.integer({ min: 1, max: 14 }), (busySlots, period) => {
      const coversPeriod = slot => areSlotsClashing(slot, createSlot(1, period, period));
      const expectedCount = busySlots.some(coversPeriod) ? 0 : 1;
      expect(listFreeSlots(busySlots).filter(coversPeriod)).toHaveLength(expectedCount);
    }),
  );
});
