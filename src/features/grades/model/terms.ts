export function getTermYear(termId: string): number {
  return Number.parseInt(termId, 10);
}

/** 1 and 2 are the regular terms; higher numbers are summer and winter sessions. */
export function getTermNumber(termId: string): number {
  return Number(termId.slice(-1));
}

/** Increases with time. Term ids do not sort as text, because year 99 precedes year 100. */
export function getTermRank(termId: string): number {
  return getTermYear(termId) * 10 + getTermNumber(termId);
}
