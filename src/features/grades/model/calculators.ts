import { sumBy } from 'es-toolkit/math';
import { MAX_SCORE } from './marks';

/** Absorbs floating-point error, so that exactly 100 is reachable and 90.6 is not rounded to 90.7. */
const TOLERANCE = 1e-9;
export const TOTAL_PERCENT = 100;

export type Requirement =
  /** The mean score needed on everything that remains, rounded up to one decimal. */
  | { kind: 'needed'; score: number }
  /** `score` is the result with full marks on everything that remains. */
  | { kind: 'unreachable'; score: number }
  /** `score` is the result with 0 on everything that remains. */
  | { kind: 'reached'; score: number };

interface Progress {
  /** Σ score × weight so far. */
  points: number;
  completedWeight: number;
  remainingWeight: number;
}

/** (target × total weight − points so far) / remaining weight. Null if there is no weight at all. */
function solveTarget(target: number, progress: Progress): Requirement | null {
  const { points, completedWeight, remainingWeight } = progress;
  const totalWeight = completedWeight + remainingWeight;
  if (totalWeight === 0) return null;

  const missingPoints = target * totalWeight - points;
  const maxRemainingPoints = MAX_SCORE * remainingWeight;
  // Rounds down, so that a result just short of the target never reads as the target itself.
  const toResult = (totalPoints: number): number =>
    Math.floor((totalPoints / totalWeight) * 10 + TOLERANCE) / 10;

  if (missingPoints <= TOLERANCE) return { kind: 'reached', score: toResult(points) };
  if (missingPoints > maxRemainingPoints + TOLERANCE) {
    return { kind: 'unreachable', score: toResult(points + maxRemainingPoints) };
  }
  return {
    kind: 'needed',
    score: Math.ceil((missingPoints / remainingWeight) * 10 - TOLERANCE) / 10,
  };
}

export function solveTargetAverage(
  target: number,
  average: { value: number; credits: number } | null,
  remainingCredits: number,
): Requirement | null {
  const { value = 0, credits = 0 } = average ?? {};
  return solveTarget(target, {
    points: value * credits,
    completedWeight: credits,
    remainingWeight: remainingCredits,
  });
}

export interface Assessment {
  percent: number;
  /** Null while it has not been marked. */
  score: number | null;
}

/** Null unless the weights add up to 100. */
export function solveCourseTarget(target: number, assessments: Assessment[]): Requirement | null {
  if (Math.round(sumBy(assessments, item => item.percent)) !== TOTAL_PERCENT) return null;
  return solveTarget(target, {
    points: sumBy(assessments, item => item.percent * (item.score ?? 0)),
    completedWeight: sumBy(assessments, item => (item.score === null ? 0 : item.percent)),
    remainingWeight: sumBy(assessments, item => (item.score === null ? item.percent : 0)),
  });
}
