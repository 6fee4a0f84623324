import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseMeetingCell } from './meetingCell';
import { buildSlots } from './slots';

const parseSlots = cell => buildSlots(parseMeetingCell(cell), 'A');

test('merges teachers who alternate weeks into one weekly slot', () => {
  expect(parseSlots('(單週)甲 (四)3-4(G522)\n(雙週)乙 (四)3-4(G522)')).toMatchObject([
    { weeks: 'every' },
  ]);
});

test('keeps odd and even weeks apart when their rooms differ', () => {
  expect(parseSlots('(單週)甲 (四)3(G522)\n(雙週)乙 (四)3(C308)')).toMatchObject([
    { weeks: 'odd' },
    { weeks: 'even' },
  ]);
});

test('merges two simultaneous rooms into one slot', () => {
  expect(parseSlots('甲 (四)1-2(C308) (四)1-2(C309A)')).toMatchObject([
    { rooms: [{ label: 'C308' }, { label: 'C309A' }] },
  ]);
});

test('splits non-consecutive periods', () => {
  expect(parseSlots('甲 (二)1,3(C312)')).toMatchObject([{ periodEnd: 1 }, { periodStart: 3 }]);
});

test('takes the campus from the prefix of an undecided room', () => {
  expect(parseSlots('甲 (二)11(天母教室未定)')).toMatchObject([{ campusId: 'B', rooms: [] }]);
});

test('covers each taught period exactly once', () => {
  const period = fc.integer({ min: 1, max: 14 });
  const entry = fc.record({
    weeks: fc.constantFrom('every', 'odd', 'even'),
    weekday: fc.constant(1),
    periods: fc.uniqueArray(period),
    room: fc.constantFrom('', 'G313', 'C308'),
  });
  fc.assert(
    fc.property(
      fc.array(entry),
      period,
      fc.constantFrom('odd', 'even'),
      (entries, target, parity) => {
        const isInWeek = ({ weeks }) => weeks === 'every' || weeks === parity;
        const isTaught = entries.filter(isInWeek).some(({ periods }) => periods.includes(target));
        const slots = buildSlots(entries, 'A').filter(isInWeek);

        expect(
          slots.filter(slot => slot.periodStart <= target && target <= slot.periodEnd),
        ).toHaveLength(Number(isTaught));
      },
    ),
  );
});
