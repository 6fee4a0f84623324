import { normalizeText, type Instant } from '@nextbell/contract';
import { uniqBy } from 'es-toolkit/array';
import * as z from 'zod/mini';

export const MAX_KEYWORD_COUNT = 100;
const MAX_KEYWORD_LENGTH = 50;
/** A Latin term up to this length must be a whole word, so that `AI` does not match `AirPods`. */
const MAX_ACRONYM_LENGTH = 3;

export const keywordSchema = z.object({ text: z.string(), addedAt: z.number() });
export type Keyword = z.infer<typeof keywordSchema>;

/** Splits typed input at commas, and drops quotation marks and zero-width characters. */
function splitKeywordInput(input: string): string[] {
  return input
    .replace(/[\p{Cf}"“”「」]/gu, '')
    .split(/[,，、;；\n]/)
    .map(text => text.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

export const keywordInputSchema = z.string().check(
  z.refine(input => splitKeywordInput(input).length > 0, 'required'),
  z.refine(
    input => splitKeywordInput(input).every(text => text.length <= MAX_KEYWORD_LENGTH),
    'tooLong',
  ),
);

/** A keyword that is already present keeps its `addedAt`. */
export function addKeywords(keywords: Keyword[], input: string, now: Instant): Keyword[] {
  const addedKeywords = splitKeywordInput(input).map(text => ({ text, addedAt: now }));
  return uniqBy([...keywords, ...addedKeywords], ({ text }) => normalizeText(text));
}

function splitNormalizedTerms(text: string): string[] {
  return text.split(/\s+/).map(normalizeText);
}

/** The first keyword whose terms all occur in `text`, ignoring case, width and 台/臺. */
export function findMatchingKeyword(
  keywords: readonly Keyword[],
  text: string,
): Keyword | undefined {
  if (keywords.length === 0) return undefined;
  const normalizedText = normalizeText(text);
  const latinWords = splitNormalizedTerms(text).flatMap(term => term.split(/[^a-z]+/));

  function containsTerm(term: string): boolean {
    if (!/^[a-z]+$/.test(term)) return normalizedText.includes(term);
    return latinWords.some(word =>
      term.length > MAX_ACRONYM_LENGTH ? word.includes(term) : word === term,
    );
  }

  return keywords.find(
    keyword =>
      containsTerm(normalizeText(keyword.text)) ||
      splitNormalizedTerms(keyword.text).every(containsTerm),
  );
}
