import { toDayInterval } from '@nextbell/contract';
import { expect, test } from 'vitest';
import { createCourse, createSchedule, createSlot } from '../../../../test/support/schedule';
import { disruptsCourse, mentionsCourse } from './relatedNotices';

test.each([
  ['資料結構', '資料結構 期中考教室異動', true],
  ['微積分(I)', '微積分會考公告', true],
  ['英文(III)', '英文（ＩＩＩ）分班名單', true],
  ['英文(III)', '英文版成績單申請', false],
  ['游泳', '游泳課改至體育館', true],
  ['游泳', '林示範老師請假', true],
  ['游泳', '請各教師繳交成績', false],
])('for the course %s, "%s" is related: %s', (name, title, expected) => {
  expect(mentionsCourse(title, createCourse(name, [], { teachers: ['林示範', '各教師'] }))).toBe(
    expected,
  );
});

test.each([
  [{}, true],
  [{ buildings: [{ zh: '公誠樓' }] }, true],
  [{ buildings: [{ zh: '勤樸樓' }] }, false],
  [{ campusIds: ['B'] }, false],
  [{ intervals: [toDayInterval('2026-10-21')] }, false],
])('a power cut with %j disrupts a Tuesday class in G312: %s', (fields, expected) => {
  const course = createCourse('A', [createSlot(2, 3, 4)]);
  const notice = {
    kind: 'power',
    campusIds: ['A'],
    buildings: [],
    intervals: [toDayInterval('2026-10-20')],
    ...fields,
  };

  expect(disruptsCourse(createSchedule([course]), notice, course.id, 0)).toBe(expected);
});
