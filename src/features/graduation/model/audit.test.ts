import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyLanguage } from '@/app/locales';
import { createGrade, createTermGrades, createTranscript } from '../../../../test/support/grades';
import { createCourse } from '../../../../test/support/schedule';
import { auditGraduation, countCreditsToGraduate } from './audit';
import { buildAuditHtml } from './auditHtml';
import { listTakenCourses } from './courses';
import { listGaps } from './gaps';
import { parseOwnRules } from './ownRules';
import { resolveRules } from './rules';
import { DEFAULT_AUDIT_SETTINGS } from './settings';

const OWN_ENTRY = { nameEn: null, category: '系定選修', isOwnDepartment: true };
const ARTS_ENTRY = { nameEn: null, category: '藝術與美感領域', isOwnDepartment: false };
const CATALOG = { 編譯器: OWN_ENTRY, 繪畫: ARTS_ENTRY, 音樂: ARTS_ENTRY, 戲劇: ARTS_ENTRY };

/** `gradesByTerm` maps term ids to grades. The current term is 115-1. */
function runAudit(
  gradesByTerm,
  {
    department = '資訊科學系',
    program = '學士班',
    enrolledCourses = [],
    trialCourses = [],
    ...changes
  } = {},
) {
  const terms = Object.entries(gradesByTerm).map(([termId, grades]) =>
    createTermGrades(termId, grades),
  );
  const { attempts } = createTranscript(terms, CATALOG);
  const settings = { ...DEFAULT_AUDIT_SETTINGS, ...changes };
  const courses = listTakenCourses({ attempts, enrolledCourses, trialCourses, catalog: CATALOG });
  return auditGraduation(
    courses,
    resolveRules({ department, program }, 113, settings),
    settings,
    '115-1',
  );
}

const getCategory = (audit, name) => audit.categories.find(({ category }) => category === name);
const getStanding = (audit, name) =>
  audit.requirements.find(course => course.name === name).standing;

test('英文(I) satisfies the handbook’s 英文(一)', () => {
  expect(getStanding(runAudit({ '113-1': [createGrade('英文(I)', 2, 80)] }), '英文(一)')).toBe(
    'earned',
  );
});

test.each([
  [50, 'missing'],
  [70, 'earned'],
])('a year-long course whose second half has the mark %i is %s', (mark, expectedStanding) => {
  const createHalf = final => ({ ...createGrade('英文(I)', 1, final), isYearLong: true });

  const audit = runAudit({ '113-1': [createHalf(80)], '113-2': [createHalf(mark)] });

  expect(getStanding(audit, '英文(一)')).toBe(expectedStanding);
});

test('a course that was passed twice counts once', () => {
  const audit = runAudit({
    '113-1': [createGrade('機率', 3, 61)],
    '114-1': [createGrade('機率', 3, 90)],
  });

  expect(audit.total.earned).toBe(3);
});

test('earned, current and trial credits are counted apart', () => {
  const audit = runAudit(
    { '114-1': [createGrade('演算法', 3, 80)], '115-1': [createGrade('資訊專題(I)', 1, '')] },
    {
      enrolledCourses: [createCourse('資訊專題(I)', [])],
      trialCourses: [createCourse('繪畫', [], { termId: '115-2' })],
    },
  );

  expect(audit.total).toEqual({ target: 128, earned: 3, inProgress: 1, trial: 2, missing: 124 });
});

test('a withdrawn course is missing even if the timetable still lists it', () => {
  const audit = runAudit(
    { '115-1': [createGrade('演算法', 3, '停修')] },
    { enrolledCourses: [createCourse('演算法', [])] },
  );

  expect(getStanding(audit, '演算法')).toBe('missing');
});

test('a waiver completes a course without earning credits', () => {
  const audit = runAudit({ '113-1': [createGrade('英文(一)', 2, '免')] });

  expect([getStanding(audit, '英文(一)'), audit.total.earned]).toEqual(['earned', 0]);
});

test('surplus electives count as free credits', () => {
  expect(getCategory(runAudit({ '113-1': [createGrade('編譯器', 60, 80)] }), 'free').earned).toBe(
    6,
  );
});

describe('six credits in a four-credit field', () => {
  const grades = { '113-1': ['繪畫', '音樂', '戲劇'].map(name => createGrade(name, 2, 80)) };

  test('leave two uncounted', () => {
    expect(runAudit(grades)).toMatchObject({ total: { earned: 4 }, surplusCredits: 2 });
  });

  test('all count for entry year 111, which has two flexible credits', () => {
    expect(getCategory(runAudit(grades, { entryYear: 111 }), 'genEd')).toMatchObject({
      target: 28,
      earned: 6,
    });
  });
});

test('the student’s choice of category wins', () => {
  const audit = runAudit(
    { '113-1': [createGrade('攝影', 3, 80)] },
    { groupBySubjectId: { 攝影: 'elective' } },
  );

  expect(getCategory(audit, 'elective').earned).toBe(3);
});

test('a counted threshold is checked once it is met', () => {
  const grades = [createGrade('服務學習', 0, '通過')];

  const { thresholds } = runAudit({ '113-1': grades, '113-2': grades });

  expect(thresholds.filter(threshold => threshold.isChecked).map(({ id }) => id)).toEqual([
    'serviceLearning',
  ]);
});

test.each(['運動健康科學系', '應用物理暨化學系'])(
  '%s gets the university-wide rules',
  department => {
    expect(runAudit({}, { department }).rules).toMatchObject({
      curriculum: null,
      creditsByCategory: { required: 0, elective: 0, genEd: 28, free: 100 },
    });
  },
);

test('a master’s student gets none of the bachelor’s rules', () => {
  expect(runAudit({}, { program: '碩士班' }).rules).toMatchObject({
    totalCredits: 0,
    requiredCourses: [],
  });
});

test.each([
  ['學士班', 125],
  ['碩士班', null],
])('after 3 credits in programme %s, countCreditsToGraduate is %s', (program, expected) => {
  const audit = runAudit({ '113-1': [createGrade('演算法', 3, 80)] }, { program });

  expect(countCreditsToGraduate(audit)).toBe(expected);
});

test('a first-term student with a light load is on track', () => {
  const audit = runAudit({ '115-1': [createGrade('編譯器', 10, '')] }, { entryYear: 115 });

  expect(audit.projection).toMatchObject({ termId: '118-2', lateTermCount: 0 });
});

test('a slow pace projects extra terms', () => {
  const audit = runAudit({
    '113-1': [createGrade('編譯器', 20, 80)],
    '113-2': [createGrade('攝影', 12, 80)],
  });

  // 96 missing credits at 16 a term take six terms, starting with the empty 115-1.
  expect(audit.projection).toMatchObject({
    termId: '117-2',
    endDate: '2029-06-01',
    lateTermCount: 2,
  });
});

test('listGaps counts passed and current courses, but not failed or trial ones', () => {
  const audit = runAudit(
    { '114-1': [createGrade('編譯器', 3, 80), createGrade('音樂', 2, 40)] },
    { enrolledCourses: [createCourse('戲劇', [])], trialCourses: [createCourse('繪畫', [])] },
  );

  expect(listGaps(audit).countedSubjectIds).toEqual(new Set(['編譯器', '戲劇']));
});

test('no more credits are counted than the distinct passed courses carry', () => {
  const names = fc.constantFrom('演算法', '機率', '英文(一)', '攝影', ...Object.keys(CATALOG));

  fc.assert(
    fc.property(fc.array(fc.tuple(names, fc.nat(100))), rows => {
      const { total, surplusCredits } = runAudit({
        '113-1': rows.map(([name, score]) => createGrade(name, 3, score)),
      });
      const passedNames = new Set(rows.filter(([, score]) => score >= 60).map(([name]) => name));
      return surplusCredits >= 0 && total.earned + surplusCredits === passedNames.size * 3;
    }),
  );
});

test('buildAuditHtml escapes typed markup', async () => {
  await applyLanguage('en');
  const audit = runAudit({}, { ownThresholds: [{ id: 'own', name: '<b>英檢</b> & more' }] });

  const html = buildAuditHtml(audit, { student: '測試同學', date: '2026-10-20', caveats: [] });

  expect(html).toContain('<td>&lt;b&gt;英檢&lt;/b&gt; &amp; more</td>');
});

describe('parseOwnRules', () => {
  const input = {
    totalCredits: '１２８',
    requiredCredits: '50 學分',
    electiveCredits: '',
    courseNames: '1. 解剖學(一)\r\n\n- 解剖學(I)\n3D繪圖 ',
  };

  test('cleans a pasted list and typed numbers', () => {
    expect(parseOwnRules(input, 28)).toEqual({
      totalCredits: 128,
      requiredCredits: 50,
      electiveCredits: 0,
      requiredCourseNames: ['解剖學(一)', '3D繪圖'],
    });
  });

  test('rejects parts that exceed the total', () => {
    expect(parseOwnRules({ ...input, electiveCredits: '51' }, 28)).toBe('totalTooSmall');
  });
});
