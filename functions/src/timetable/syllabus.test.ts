import { getSyllabusCall, syllabusSchema } from '@nextbell/contract/syllabus';
import { escapeText } from 'entities';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../../test/support/backendTest';
import { thirdYearLogin } from '../../../test/support/logins';
import { parseHtml } from '../parsing/html';
import { parseSyllabus } from './syllabus';
import { findExamKind, parseGrading, parsePlanLines, parseTextbooks } from './syllabusText';

async function fetchSyllabus(backend, courseId) {
  const input = { termId: '115-1', courseId, syllabusKey: null, department: '資訊科學系' };
  return backend.call(getSyllabusCall, input, await backend.signIn(thirdYearLogin));
}

test('the function finds a course’s syllabus without its key', async ({ backend }) => {
  const syllabus = await fetchSyllabus(backend, '115-1:0101');

  expect(syllabus.officeHours).toBe('週三 14:00–16:00');
  expect(syllabus.weeklyPlan.filter(item => item.examKind)).toMatchObject([
    { week: 8, examKind: 'midterm' },
    { week: 16, examKind: 'final' },
  ]);
  expect(syllabus.grading.map(item => item.percent)).toEqual([30, 30, 40]);
  expect(syllabus.textbooks).toMatchObject([
    { title: 'Fundamentals of Data Structures', isbn: '9789860000016', isRequired: true },
    { title: '圖解演算法', isRequired: false },
  ]);
});

test('a course without a syllabus is unpublished, not an error', async ({ backend }) => {
  expect((await fetchSyllabus(backend, '115-1:0109')).isPublished).toBe(false);
});

test('a page without any known label is an error', () => {
  expect(() => parseSyllabus(parseHtml('<p>維護中</p>'))).toThrow('none of the syllabus labels');
});

test('a value can be in the row below its label', () => {
  const html = '<table><tr><th>一、課程目標</th></tr><tr><td><p>甲</p><p>乙</p></td></tr></table>';

  expect(parseSyllabus(parseHtml(html)).objectives).toBe('甲\n乙');
});

test.each([
  ['期中考', 'midterm'],
  ['期中考週（範圍：1-5章）', 'midterm'],
  ['Midterm Exam', 'midterm'],
  ['複習與期末考', 'final'],
  ['Final examination', 'final'],
  ['期中考複習', null],
  ['期中考檢討；線性轉換', null],
  ['期末報告', null],
  ['Final project presentation', null],
])('the exam in "%s" is %s', (topic, expectedKind) => {
  expect(findExamKind(topic)).toBe(expectedKind);
});

test.each([
  '作業30%、期末考70%',
  '1. 作業：３０％\n2. 期末考：７０％',
  '作業(30%)，期末考(70%)。',
  '30% 作業\n70% 期末考',
  '評分如下\n作業佔30%；期末考佔70%',
])('grading %j has two weights', text => {
  expect(parseGrading(text)).toEqual([
    { label: '作業', percent: 30, examKind: null },
    { label: '期末考', percent: 70, examKind: 'final' },
  ]);
});

test('weights that do not add up to 100 give no items', () => {
  expect(parseGrading('期末考40%，缺席每次扣5%')).toEqual([]);
});

test('a plan written as text gives one item per week', () => {
  const lines = [
    '第一週：簡介',
    '第 2-3 週 陣列',
    'Week 4: Lists',
    '第十八週 總結',
    '進度視情況調整',
  ];

  expect(parsePlanLines(lines).map(({ week, topic }) => `${week} ${topic}`)).toEqual([
    '1 簡介',
    '2 陣列',
    '3 陣列',
    '4 Lists',
    '18 總結',
  ]);
});

test.each([
  [['Example Book, ISBN: 978-0-306-40615-7'], '9780306406157'],
  [['Example Book (ISBN 0-306-40615-2)'], '9780306406157'],
  [['Example Book', 'ISBN-13：9780306406157'], '9780306406157'],
  [['Example Book, ISBN 9780306406158'], null],
  [['Writer, A. (2020). Example Book. Example Press.'], null],
])('textbook %j has the ISBN %s', (lines, isbn) => {
  expect(parseTextbooks(lines, true)).toMatchObject([{ title: 'Example Book', isbn }]);
});

test('“none” and “own handouts” are not textbooks', () => {
  expect(parseTextbooks(['無', '自編講義。'], true)).toEqual([]);
});

test('any text in the fields gives a valid syllabus', () => {
  const tokens = ['第', '週', '十', '3', '-', '%', '\n', 'ISBN', '《', '》', '期中考', ' ', '.'];
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...tokens), size: 'medium' }), text => {
      const rows = ['教學進度', '評量方式', '教科書'].map(
        label => `<tr><td>${label}</td><td>${escapeText(text)}</td></tr>`,
      );
      const syllabus = parseSyllabus(parseHtml(`<table>${rows.join('')}</table>`));
      return syllabusSchema.safeParse(syllabus).success;
    }),
  );
});
