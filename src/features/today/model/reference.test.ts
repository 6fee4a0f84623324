import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { planRemindersOfType } from '../../../../test/support/reminderPlan';
import {
  createCourse,
  createEvent,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { buildDayList } from './dayList';
import { getDayStatus } from './dayStatus';

// The reference counts days and minutes from the first Monday of term, and shares no code with the app.
const TERM_START = Date.parse('2026-09-07T00:00+08:00');
const TERM_DAY_COUNT = 18 * 7;
const TIANMU_EVENING_MINUTES = {
  11: [1110, 1155],
  12: [1155, 1200],
  13: [1220, 1265],
  14: [1265, 1310],
};

const toReferenceInstant = (day, minute) => TERM_START + (day * 1440 + minute) * 60_000;
const toReferenceDate = day => new Date(Date.UTC(2026, 8, 7 + day)).toISOString().slice(0, 10);

function getPeriodMinutes(campusId, period) {
  return (
    (campusId === 'B' && TIANMU_EVENING_MINUTES[period]) || [430 + period * 60, 480 + period * 60]
  );
}

function isInClass(slot, { day, dayKind, makeupWeekday }, minute) {
  if (day < 0 || day >= TERM_DAY_COUNT || dayKind === 'holiday' || dayKind === 'cancelled')
    return false;
  if (slot.weekday !== (dayKind === 'makeupDay' ? makeupWeekday : (day % 7) + 1)) return false;
  if (slot.weeks === (Math.floor(day / 7) % 2 === 0 ? 'even' : 'odd')) return false;
  return (
    minute >= getPeriodMinutes(slot.campusId, slot.periodStart)[0] &&
    minute < getPeriodMinutes(slot.campusId, slot.periodEnd)[1]
  );
}

/** Walks through the rest of the day minute by minute. */
function simulateDay(scenario) {
  const { slots, day, minute: nowMinute } = scenario;
  const upcomingStarts = [];
  for (let minute = nowMinute + 1; minute < 1440; minute++) {
    const startingSlots = slots.filter(
      slot => isInClass(slot, scenario, minute) && !isInClass(slot, scenario, minute - 1),
    );
    upcomingStarts.push(...startingSlots.map(() => toReferenceInstant(day, minute)));
  }
  const currentNames = slots.flatMap((slot, index) =>
    isInClass(slot, scenario, nowMinute) ? [String(index)] : [],
  );
  return { currentNames, upcomingStarts };
}

const weekdayArbitrary = fc.integer({ min: 1, max: 7 });
const slotArbitrary = fc
  .tuple(
    weekdayArbitrary,
    fc.integer({ min: 1, max: 14 }),
    fc.nat(3),
    fc.constantFrom('every', 'odd', 'even'),
    fc.constantFrom('A', 'B'),
  )
  .map(([weekday, start, extraPeriods, weeks, campusId]) =>
    createSlot(weekday, start, Math.min(start + extraPeriods, 14), { weeks, campusId }),
  );
const scenarioArbitrary = fc.noBias(
  fc.record({
    slots: fc.array(slotArbitrary, { maxLength: 30, size: 'max' }),
    day: fc.integer({ min: -7, max: TERM_DAY_COUNT + 7 }),
    minute: fc.oneof(
      fc.nat(1439),
      fc.integer({ min: 48, max: 132 }).map(step => step * 10),
    ),
    dayKind: fc.constantFrom(null, null, null, 'holiday', 'cancelled', 'makeupDay'),
    makeupWeekday: weekdayArbitrary,
  }),
);

afterEach(() => vi.unstubAllEnvs());

describe.each(['Asia/Taipei', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Asia/Kathmandu'])(
  'on a phone in %s',
  timeZone => {
    function assertAgreement(compare) {
      vi.stubEnv('TZ', timeZone);
      const property = fc.property(scenarioArbitrary, scenario => {
        const { slots, day, minute, dayKind, makeupWeekday } = scenario;
        const events = dayKind
          ? [createEvent(dayKind, toReferenceDate(day), { followsWeekday: makeupWeekday })]
          : [];
        const schedule = createSchedule(
          slots.map((slot, index) => createCourse(String(index), [slot])),
          { events },
        );
        compare({
          schedule,
          now: toReferenceInstant(day, minute),
          dayEnd: toReferenceInstant(day, 1440),
          ...simulateDay(scenario),
        });
      });
      fc.assert(property, { numRuns: 75 });
    }

    test('the large card agrees with the reference', () => {
      assertAgreement(({ schedule, now, currentNames, upcomingStarts }) => {
        const { kind, meeting } = getDayStatus(schedule, now);
        expect(kind === 'inClass').toBe(currentNames.length > 0);
        if (kind === 'inClass') expect(currentNames).toContain(meeting.course.name);
        else expect(meeting?.start).toBe(upcomingStarts[0]);
      });
    });

    test('the list agrees with the reference', () => {
      assertAgreement(({ schedule, now, currentNames, upcomingStarts }) => {
        const listByPhase = (...phases) =>
          buildDayList(schedule, now).filter(({ phase }) => phases.includes(phase));
        expect(
          listByPhase('current')
            .map(({ meeting }) => meeting.course.name)
            .sort(),
        ).toEqual(currentNames.sort());
        expect(listByPhase('next', 'later').map(({ meeting }) => meeting.start)).toEqual(
          upcomingStarts,
        );
      });
    });

    test('class reminders agree with the reference', () => {
      assertAgreement(({ schedule, now, dayEnd, upcomingStarts }) => {
        const fireTimes = planRemindersOfType('class', { schedule }, now).map(
          ({ fireAt }) => fireAt,
        );
        expect(fireTimes.filter(time => time < dayEnd)).toEqual(
          upcomingStarts.map(start => start - 600_000).filter(time => time > now),
        );
      });
    });
  },
);
