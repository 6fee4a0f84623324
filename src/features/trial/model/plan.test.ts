import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { applyLanguage } from '@/app/locales';
import {
  createOffering,
  listOccupiedCells,
  slotArbitrary,
} from '../../../../test/support/offerings';
import {
  createCourse,
  createOwnEntry,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { findTightCampusChange } from './campusChanges';
import { buildPlan } from './plan';
import { buildPlanBlocks } from './planBlocks';
import { findAlternativeSection } from './sections';

const slotListsArbitrary = fc.array(fc.array(slotArbitrary, { maxLength: 2 }), {
  minLength: 1,
  maxLength: 4,
});
const mondaySchedule = createSchedule([
  createCourse('enrolled', [createSlot(1, 3, 4, { weeks: 'odd' })]),
]);

beforeAll(() => applyLanguage('en'));

function haveCommonCell(firstSlots, secondSlots) {
  return listOccupiedCells(firstSlots).some(cell => listOccupiedCells(secondSlots).includes(cell));
}

function createOfferings(prefix, slotLists) {
  return slotLists.map((slots, index) => createOffering(prefix + index, slots, { name: prefix }));
}

test('the clashing blocks agree with brute force', () => {
  fc.assert(
    fc.property(slotListsArbitrary, slotListsArbitrary, (enrolledSlots, trialSlots) => {
      const plan = buildPlan(
        createSchedule(createOfferings('enrolled', enrolledSlots)),
        createOfferings('trial', trialSlots),
      );
      const expectedFlags = plan.courses.flatMap(course =>
        course.slots.map(slot =>
          plan.courses.some(
            other =>
              other !== course &&
              [course, other].some(({ name }) => name === 'trial') &&
              haveCommonCell([slot], other.slots),
          ),
        ),
      );

      expect(buildPlanBlocks(plan, () => undefined).map(block => block.isClashing)).toEqual(
        expectedFlags,
      );
    }),
  );
});

test.each([
  ['during it', { startTime: '08:30', endTime: '09:30' }, true],
  ['before the first bell', { startTime: '06:30', endTime: '07:30' }, false],
])('a trial course with an own entry %s', (_description, times, isClashing) => {
  const schedule = createSchedule([], { customizations: { ownEntries: [createOwnEntry(times)] } });
  const plan = buildPlan(schedule, [createOffering('trial', [createSlot(2, 1, 2)])]);

  expect(buildPlanBlocks(plan, () => undefined).at(-1)).toMatchObject({
    isDashed: true,
    isClashing,
  });
});

describe('findAlternativeSection', () => {
  test('agrees with brute force', () => {
    fc.assert(
      fc.property(
        slotListsArbitrary,
        slotListsArbitrary,
        slotArbitrary,
        (enrolledSlots, sectionSlots, otherTrialSlot) => {
          const sections = createOfferings('section', sectionSlots);
          const trialCourses = [sections[0], createOffering('other', [otherTrialSlot])];
          const plan = buildPlan(
            createSchedule(createOfferings('enrolled', enrolledSlots)),
            trialCourses,
          );
          const busySlots = [...enrolledSlots.flat(), otherTrialSlot];
          const fittingSections = sections
            .slice(1)
            .filter(({ slots }) => slots.length > 0 && !haveCommonCell(slots, busySlots));

          expect(fittingSections.length > 0 ? fittingSections : [null]).toContain(
            findAlternativeSection(plan, sections[0], sections),
          );
        },
      ),
    );
  });

  const course = createOffering('1', [createSlot(1, 3, 4)], { name: '英文(一)' });
  const plan = buildPlan(mondaySchedule, [course]);
  const section = createOffering('2', [createSlot(5, 3, 4)], { name: '英文 （一）' });

  test.each([{ isCancelled: true }, { credits: 3 }, { name: '英文(二)' }])(
    'ignores a section with %j',
    fields => {
      expect(findAlternativeSection(plan, course, [{ ...section, ...fields }])).toBeNull();
    },
  );

  test('prefers a section with seats', () => {
    const fullSection = { ...section, id: 'full', capacity: 40, enrolledCount: 41 };

    expect(findAlternativeSection(plan, course, [fullSection, section])).toBe(section);
  });
});

test.each([
  ['directly after', createSlot(1, 5, 6, { campusId: 'B' }), 10],
  ['directly before', createSlot(1, 1, 2, { campusId: 'B' }), 10],
  ['after lunch', createSlot(1, 6, 7, { campusId: 'B' }), undefined],
  ['in the other weeks', createSlot(1, 5, 6, { campusId: 'B', weeks: 'even' }), undefined],
  ['on the same campus', createSlot(1, 5, 6), undefined],
])('findTightCampusChange checks a course %s', (_description, slot, expectedGapMinutes) => {
  const course = createOffering('trial', [slot]);

  expect(findTightCampusChange(buildPlan(mondaySchedule, [course]), course)?.gapMinutes).toBe(
    expectedGapMinutes,
  );
});

test.each([
  ['enrolled', createOffering('enrolled', [])],
  ['cancelled', createOffering('other', [], { isCancelled: true })],
])('a trial course that is now %s adds no credits', (_description, course) => {
  expect(buildPlan(mondaySchedule, [course]).totalCredits).toBe(2);
});
