import { normalizeText } from '@nextbell/contract';
import { isBlankMark } from '@nextbell/contract/grades';

export const PASS_SCORE = 60;
export const MAX_SCORE = 100;

const WORDS_BY_KIND = {
  pass: ['p', 'pass', '通過', '及格', '合格'],
  fail: ['f', 'fail', '不通過', '未通過', '不及格', '不合格'],
  transferred: ['抵', '抵免'],
  waived: ['免', '免修'],
  withdrawn: ['w', '停', '停修'],
};
type WordKind = keyof typeof WORDS_BY_KIND;
const WORD_KINDS = Object.keys(WORDS_BY_KIND) as WordKind[];

export interface Mark {
  kind: 'score' | 'pending' | 'unknown' | WordKind;
  /** Null unless `kind` is `score`. Only scores enter averages. */
  score: number | null;
  /** As the school wrote it. */
  text: string;
}

export function parseMark(text: string): Mark {
  const word = normalizeText(text);
  if (/^\d+(\.\d+)?$/.test(word) && Number(word) <= MAX_SCORE) {
    return { kind: 'score', score: Number(word), text };
  }
  const wordKind = WORD_KINDS.find(kind => WORDS_BY_KIND[kind].includes(word));
  return { kind: wordKind ?? (isBlankMark(text) ? 'pending' : 'unknown'), score: null, text };
}

export function isFailing({ kind, score }: Mark): boolean {
  return score === null ? kind === 'fail' : score < PASS_SCORE;
}

export function earnsCredits({ kind, score }: Mark): boolean {
  return score === null ? kind === 'pass' || kind === 'transferred' : score >= PASS_SCORE;
}

/** A waiver completes the course but earns no credits. */
export function completesCourse(mark: Mark): boolean {
  return earnsCredits(mark) || mark.kind === 'waived';
}
