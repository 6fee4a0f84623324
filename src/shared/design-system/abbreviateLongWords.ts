import { sumBy } from 'es-toolkit/math';

const MIN_KEPT_LETTER_COUNT = 3;

/** In ems, for a semibold system font. */
function estimateLetterWidth(letter: string): number {
  if ('ijlI.'.includes(letter)) return 0.27;
  if ('frt'.includes(letter)) return 0.37;
  if ('mwMW'.includes(letter)) return 0.9;
  return letter === letter.toUpperCase() ? 0.66 : 0.58;
}

function estimateWidth(text: string): number {
  return sumBy(Array.from(text), estimateLetterWidth);
}

/** Abbreviates Latin words wider than `maxWidthEm`, which would otherwise wrap in the middle. */
export function abbreviateLongWords(text: string, maxWidthEm: number): string {
  return text.replace(/[a-z]{6,}/gi, word => {
    if (estimateWidth(word) <= maxWidthEm) return word;
    // Dropping a single letter would not read as an abbreviation.
    let stem = word.slice(0, -2);
    while (stem.length > MIN_KEPT_LETTER_COUNT && estimateWidth(`${stem}.`) > maxWidthEm)
      stem = stem.slice(0, -1);
    return `${stem}.`;
  });
}
