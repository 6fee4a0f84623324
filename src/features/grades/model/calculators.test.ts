import fc from 'fast-check';
import { expect, test } from 'vitest';
import { solveCourseTarget, solveTargetAverage } from './calculators';
import { parseNumberInput } from './numberInput';

test.each([
  [85, 80, 60, 60, { kind: 'needed', score: 90 }],
  [90, 80, 60, 60, { kind: 'needed', score: 100 }],
  [85, 80, 100, 28, { kind: 'unreachable', score: 84.3 }],
  [70, 90, 120, 8, { kind: 'reached', score: 84.3 }],
  [85, 85, 128, 0, { kind: 'reached', score: 85 }],
  [85, 84.96, 128, 0, { kind: 'unreachable', score: 84.9 }],
])(
  'acceptance 5: target %d from %d over %d credits with %d remaining',
  (target, value, credits, remainingCredits, expected) => {
    expect(solveTargetAverage(target, { value, credits }, remainingCredits)).toEqual(expected);
  },
);

test('a student without marks needs exactly the target', () => {
  expect(solveTargetAverage(85, null, 128)).toEqual({ kind: 'needed', score: 85 });
});

test('there is no answer without any credits', () => {
  expect(solveTargetAverage(85, null, 0)).toBeNull();
});

test('the needed score is the lowest tenth that reaches the target', () => {
  const scores = fc.integer({ min: 60, max: 95 });
  const creditCounts = fc.integer({ min: 1, max: 128 });

  fc.assert(
    fc.property(
      scores,
      scores,
      creditCounts,
      creditCounts,
      (target, value, credits, remainingCredits) => {
        const { kind, score } = solveTargetAverage(target, { value, credits }, remainingCredits);
        fc.pre(kind === 'needed');
        const reachesTarget = tenths =>
          value * 10 * credits + tenths * remainingCredits >=
          target * 10 * (credits + remainingCredits);
        const neededTenths = Math.round(score * 10);
        return reachesTarget(neededTenths) && !reachesTarget(neededTenths - 1);
      },
    ),
  );
});

test('solveCourseTarget returns the score needed on the final', () => {
  const assessments = [
    { percent: 30, score: 60 },
    { percent: 30, score: 44 },
    { percent: 40, score: null },
  ];

  expect(solveCourseTarget(60, assessments)).toEqual({ kind: 'needed', score: 72 });
});

test('solveCourseTarget has no answer unless the weights add up to 100', () => {
  expect(solveCourseTarget(60, [{ percent: 40, score: null }])).toBeNull();
});

test.each([
  [' 85 ', 85],
  ['８５．５', 85.5],
  ['85,5', 85.5],
  ['85.', 85],
  ['85分', 85],
  ['30%', 30],
  ['1,000', null],
  ['101', null],
  ['-5', null],
  ['1e1', null],
  ['', null],
])('parseNumberInput("%s") is %s', (text, expected) => {
  expect(parseNumberInput(text, 100)).toBe(expected);
});
