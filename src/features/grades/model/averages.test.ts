import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createGrade, createTermGrades, createTranscript } from '../../../../test/support/grades';
import {
  countByBand,
  getOverallAverage,
  getTermAverage,
  listCountedAttempts,
  listInfluences,
  RETAKE_RULES,
} from './averages';
import { isFailing, parseMark } from './marks';
import { countEarnedCredits, listCoursesToMakeUp } from './transcript';

const createOneTerm = (courses, fields) =>
  createTranscript([createTermGrades('114-1', courses, fields)]);

describe('a course scored 45, then 75 on a retake', () => {
  const transcript = createTranscript([
    createTermGrades('113-1', [createGrade('微積分(一)', 3, 45), createGrade('國文', 2, 80)]),
    createTermGrades('113-2', [createGrade('微積分(I)', 3, 75)]),
  ]);

  test('earns its credits once', () => {
    expect(countEarnedCredits(transcript.attempts)).toBe(5);
  });

  test.each([
    ['replaceFail', 77],
    ['countBoth', 65],
  ])('under rule %s gives an overall average of %d', (rule, expected) => {
    expect(getOverallAverage(transcript, rule).value).toBeCloseTo(expected);
  });

  test('leaves nothing to make up', () => {
    expect(listCoursesToMakeUp(transcript)).toEqual([]);
  });
});

describe('80 for 3 credits, 90 for 2 and "pass" for 1', () => {
  const transcript = createOneTerm([
    createGrade('A', 3, 80),
    createGrade('B', 2, 90),
    createGrade('C', 1, 'pass'),
  ]);

  test('averages 84', () => {
    expect(getOverallAverage(transcript, 'countBoth').value).toBe(84);
  });

  test('earns 6 credits', () => {
    expect(countEarnedCredits(transcript.attempts)).toBe(6);
  });
});

test.each(['通過', '抵', '免', '停修', '緩考', '未', '--', '', '999'])(
  'mark "%s" stays out of the average',
  text => {
    const [term] = createOneTerm([createGrade('A', 3, 80), createGrade('B', 2, text)]).terms;

    expect(getTermAverage(term).value).toBe(80);
  },
);

test.each([
  ['59.9', true],
  ['0', true],
  ['未通過', true],
  ['６０', false],
  ['pass', false],
  ['緩考', false],
])('isFailing("%s") is %s', (text, expected) => {
  expect(isFailing(parseMark(text))).toBe(expected);
});

test('the school’s term average wins over the computed one', () => {
  const transcript = createOneTerm([createGrade('A', 3, 80)], { average: 82.5 });

  expect(getOverallAverage(transcript, 'countBoth').value).toBe(82.5);
});

test('the school’s cumulative average wins over the term averages', () => {
  const transcript = createOneTerm([createGrade('A', 3, 80)], {
    average: 80,
    cumulativeAverage: 79.1,
  });

  expect(getOverallAverage(transcript, 'replaceFail')).toMatchObject({
    value: 79.1,
    isFromSchool: true,
  });
});

test('a year-long course earns credits in both terms', () => {
  const terms = ['114-1', '114-2'].map(id =>
    createTermGrades(id, [createGrade('文字學', 2, 80, { isYearLong: true })]),
  );

  expect(countEarnedCredits(createTranscript(terms).attempts)).toBe(4);
});

test('listInfluences compares the average with and without each course', () => {
  const transcript = createOneTerm([createGrade('Low', 2, 60), createGrade('High', 3, 90)]);

  const influences = listInfluences(listCountedAttempts(transcript, 'countBoth'));

  expect(influences.map(({ attempt, change }) => [attempt.name, change])).toEqual([
    ['High', 18],
    ['Low', -12],
  ]);
});

describe('for any scores', () => {
  const transcripts = fc
    .array(fc.tuple(fc.constantFrom('A', 'B', 'C'), fc.integer({ min: 1, max: 4 }), fc.nat(1000)), {
      minLength: 1,
    })
    .map(rows =>
      createOneTerm(rows.map(([name, credits, tenths]) => createGrade(name, credits, tenths / 10))),
    );

  test('the overall average lies between the lowest and the highest counted score', () => {
    fc.assert(
      fc.property(transcripts, fc.constantFrom(...RETAKE_RULES), (transcript, rule) => {
        const scores = listCountedAttempts(transcript, rule).map(attempt => attempt.score);
        const { value } = getOverallAverage(transcript, rule);
        return value > Math.min(...scores) - 1e-6 && value < Math.max(...scores) + 1e-6;
      }),
    );
  });

  test('every score falls into exactly one band', () => {
    fc.assert(
      fc.property(transcripts, transcript => {
        const bands = countByBand(listCountedAttempts(transcript, 'countBoth'));
        return bands.reduce((sum, band) => sum + band.count, 0) === transcript.attempts.length;
      }),
    );
  });
});
