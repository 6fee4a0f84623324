import { sumBy } from 'es-toolkit/math';
import { sortBy } from '@/shared/collections';
import { sumCredits } from '@/shared/schedule/credits';
import { isFailing, MAX_SCORE, PASS_SCORE } from './marks';
import type { Attempt, Transcript, TranscriptTerm } from './transcript';

/** Whether a failed attempt stays in the overall average after the course is retaken. */
export const RETAKE_RULES = ['countBoth', 'replaceFail'] as const;
export type RetakeRule = (typeof RETAKE_RULES)[number];

const BAND_MINIMUMS = [0, PASS_SCORE, 70, 80, 90];

export interface Average {
  value: number;
  /** The credits that carry a score. */
  credits: number;
  isFromSchool: boolean;
}

export interface ScoredAttempt extends Attempt {
  score: number;
}

function listScored(attempts: Attempt[]): ScoredAttempt[] {
  return attempts.flatMap(attempt =>
    attempt.final.score === null ? [] : [{ ...attempt, score: attempt.final.score }],
  );
}

function sumPoints(attempts: ScoredAttempt[]): number {
  return sumBy(attempts, attempt => attempt.score * attempt.credits);
}

/** The credit-weighted mean. Null if no attempt has both a score and credits. */
export function computeAverage(attempts: Attempt[]): Average | null {
  const scored = listScored(attempts);
  const credits = sumCredits(scored);
  return credits > 0 ? { value: sumPoints(scored) / credits, credits, isFromSchool: false } : null;
}

export function getTermAverage(term: TranscriptTerm): Average | null {
  const computed = computeAverage(term.attempts);
  if (term.average === null) return computed;
  return { value: term.average, credits: computed?.credits ?? 0, isFromSchool: true };
}

/** The latest term with an average, or the latest term if none has one. */
export function findLatestTerm({ terms }: Transcript): TranscriptTerm | undefined {
  return terms.filter(term => getTermAverage(term) !== null).at(-1) ?? terms.at(-1);
}

export interface TermAverage extends Average {
  termId: string;
}

export function listTermAverages({ terms }: Transcript): TermAverage[] {
  return terms.flatMap(term => {
    const average = getTermAverage(term);
    return average ? [{ ...average, termId: term.termId }] : [];
  });
}

/** The scored attempts that enter the overall average under `retakeRule`. */
export function listCountedAttempts(
  { attempts }: Transcript,
  retakeRule: RetakeRule,
): ScoredAttempt[] {
  const scored = listScored(attempts);
  if (retakeRule === 'countBoth') return scored;
  return scored.filter(
    (attempt, index) =>
      !isFailing(attempt.final) ||
      !scored.slice(index + 1).some(later => later.subjectId === attempt.subjectId),
  );
}

/** The school's cumulative figure if it states one, else its term averages weighted by credits. */
export function getOverallAverage(transcript: Transcript, retakeRule: RetakeRule): Average | null {
  const counted = listCountedAttempts(transcript, retakeRule);
  const credits = sumCredits(counted);
  if (credits === 0) return null;

  const schoolValue = findLatestTerm(transcript)?.cumulativeAverage;
  if (schoolValue) return { value: schoolValue, credits, isFromSchool: true };
  const termPoints = sumBy(listTermAverages(transcript), term => term.value * term.credits);
  const replacedPoints = sumPoints(listScored(transcript.attempts)) - sumPoints(counted);
  return { value: (termPoints - replacedPoints) / credits, credits, isFromSchool: false };
}

export interface ScoreBand {
  min: number;
  max: number;
  count: number;
}

export function countByBand(attempts: ScoredAttempt[]): ScoreBand[] {
  return BAND_MINIMUMS.map((min, index) => {
    const nextMin = BAND_MINIMUMS[index + 1] ?? MAX_SCORE + 1;
    const count = attempts.filter(({ score }) => score >= min && score < nextMin).length;
    return { min, max: nextMin - 1, count };
  });
}

export interface Influence {
  attempt: ScoredAttempt;
  /** The average minus the average without this attempt. */
  change: number;
}

/** From the attempt that raised the average most to the one that lowered it most. */
export function listInfluences(attempts: ScoredAttempt[]): Influence[] {
  const credits = sumCredits(attempts);
  const points = sumPoints(attempts);
  const influences = attempts
    .filter(attempt => attempt.credits > 0 && attempt.credits < credits)
    .map(attempt => {
      const averageWithout = (points - sumPoints([attempt])) / (credits - attempt.credits);
      return { attempt, change: points / credits - averageWithout };
    });
  return sortBy(influences, influence => -influence.change);
}
