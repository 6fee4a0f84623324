import { describe, expect, test } from 'vitest';
import { applyLanguage } from '@/app/locales';
import { createCourse, createSchedule, createSlot } from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { examFormSchema, shiftEndTime, toStoredExam } from './examForm';
import { getCountdown, listExams } from './exams';
import { planExamReminders } from './reminders';

await applyLanguage('en');

const COURSE_ID = '115-1:course';
const MIDTERM_ID = `${COURSE_ID}:midterm`;
const FORM_VALUES = {
  title: '',
  room: 'A101',
  courseId: COURSE_ID,
  date: '2026-10-30',
  startTime: '18:30',
  endTime: '20:00',
};
const editedMidterm = toStoredExam(MIDTERM_ID, 'auto', FORM_VALUES);

function listCourseExams({ weekday = 2, fields, weeklyPlan = [], storedExams = [] } = {}) {
  const schedule = createSchedule([createCourse('course', [createSlot(weekday, 3, 4)], fields)]);
  return listExams(schedule, { [COURSE_ID]: { weeklyPlan } }, storedExams);
}

describe('automatic exams', () => {
  test('are at the first class of the midterm week and of week 16', () => {
    expect(listCourseExams({ weekday: 1 }).map(exam => exam.start)).toEqual(
      ['2026-11-02 10:10', '2026-12-21 10:10'].map(parseTaipeiTime),
    );
  });

  test('skip a 0-credit course', () => {
    expect(listCourseExams({ fields: { credits: 0 } })).toEqual([]);
  });

  test('skip a hidden course', () => {
    expect(listCourseExams({ fields: { isHidden: true } })).toEqual([]);
  });

  test('have only a week if the course does not meet in it', () => {
    expect(listCourseExams({ weekday: 5 })[1].week).toMatchObject({ startDate: '2026-12-21' });
  });

  test('follow the week that the syllabus names', () => {
    expect(listCourseExams({ weeklyPlan: [{ week: 10, examKind: 'midterm' }] })).toMatchObject([
      { id: MIDTERM_ID, origin: 'syllabus', start: parseTaipeiTime('2026-11-10 10:10') },
      { kind: 'final', origin: 'expected' },
    ]);
  });

  test('keep the school’s make-up day if the syllabus names the school’s exam week', () => {
    const [midterm] = listCourseExams({
      weekday: 1,
      weeklyPlan: [{ week: 8, examKind: 'midterm' }],
    });

    expect(midterm.start).toBe(parseTaipeiTime('2026-11-02 10:10'));
  });

  test('ignore a syllabus week outside the term', () => {
    expect(listCourseExams({ weeklyPlan: [{ week: 40, examKind: 'midterm' }] })[0].origin).toBe(
      'expected',
    );
  });
});

describe('the student’s changes', () => {
  const laterChanges = { weekday: 3, weeklyPlan: [{ week: 10, examKind: 'midterm' }] };

  test('an edit survives a new timetable and syllabus', () => {
    expect(listCourseExams({ ...laterChanges, storedExams: [editedMidterm] })).toMatchObject([
      { origin: 'edited', start: parseTaipeiTime('2026-10-30 18:30'), room: 'A101' },
      { kind: 'final' },
    ]);
  });

  test('an edit survives the loss of its automatic exam', () => {
    expect(listCourseExams({ fields: { credits: 0 }, storedExams: [editedMidterm] })).toMatchObject(
      [{ room: 'A101' }],
    );
  });

  test('a removal survives a new timetable and syllabus', () => {
    const storedExams = [{ ...editedMidterm, details: null, isRemoved: true }];

    expect(listCourseExams({ ...laterChanges, storedExams })[0].isRemoved).toBe(true);
  });
});

test.each([
  ['2026-10-25 23:00', { kind: 'days', dayCount: 2 }],
  ['2026-10-26 10:10', { kind: 'days', dayCount: 1 }],
  ['2026-10-26 10:11', { kind: 'minutes', minuteCount: 1439 }],
  ['2026-10-27 10:10', { kind: 'started' }],
])('at %s the countdown is %j', (time, expected) => {
  expect(getCountdown(listCourseExams()[0], parseTaipeiTime(time))).toEqual(expected);
});

describe('reminders', () => {
  test('fire the night before and an hour before the start', () => {
    expect(planExamReminders(listCourseExams()[0])).toMatchObject([
      { fireAt: parseTaipeiTime('2026-10-26 20:00'), body: 'Tomorrow, 10:10 · G312 · Expected' },
      { fireAt: parseTaipeiTime('2026-10-27 09:10'), body: 'Starts at 10:10 · G312 · Expected' },
    ]);
  });

  test('omit the start of an exam without a day', () => {
    expect(planExamReminders(listCourseExams({ weekday: 5 })[1])).toHaveLength(1);
  });
});

describe('the exam form', () => {
  test.each([
    ['title', { title: '  ', courseId: '' }],
    ['endTime', { endTime: '18:30' }],
    ['date', { date: '0026-10-30' }],
    ['room', { room: 'A'.repeat(101) }],
  ])('reports an invalid %s', (field, values) => {
    expect(examFormSchema.safeParse({ ...FORM_VALUES, ...values }).error.issues).toMatchObject([
      { path: [field] },
    ]);
  });

  test.each([
    ['09:00', '10:30'],
    ['23:00', '23:59'],
  ])('moving the start to %s moves the end to %s', (startTime, expected) => {
    expect(shiftEndTime(FORM_VALUES, startTime)).toBe(expected);
  });
});
