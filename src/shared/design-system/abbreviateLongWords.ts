const MIN_KEPT_LETTER_COUNT = 3;

/** Abbreviates Latin words that would otherwise wrap in the middle. */
export function abbreviateLongWords(text: string, maxLetterCount: number): string {
  // One letter less than fits leaves room for wide letters.
  const keptCount = Math.max(MIN_KEPT_LETTER_COUNT, maxLetterCount - 2);
  return text.replace(/[a-z]+/gi, word =>
    word.length > keptCount + 2 ? `${word.slice(0, keptCount)}.` : word,
  );
}
