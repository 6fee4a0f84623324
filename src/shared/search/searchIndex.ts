import { splitFoldedWords } from './foldText';

export interface SearchFields {
  /** Ranked first, and also matched by abbreviation: 線代 for 線性代數, `os` for Operating Systems. */
  names: readonly (string | null | undefined)[];
  /** Matched by substring only. */
  details?: readonly (string | null | undefined)[];
}

interface IndexEntry<Item> {
  item: Item;
  /** In `names`, `initials` and `text`, each value is enclosed in line breaks. */
  names: string;
  initials: string;
  text: string;
  /** Each word of each field, preceded by a line break. */
  words: string;
}

export type SearchIndex<Item> = readonly IndexEntry<Item>[];

interface QueryTerm {
  substring: string;
  prefix: string;
  exact: string;
  abbreviationPattern: RegExp | null;
}

const RANK = {
  exactName: 0,
  initials: 1,
  namePrefix: 2,
  wordPrefix: 3,
  substring: 4,
  abbreviation: 5,
};
const MAX_TERM_COUNT = 20;
const ABBREVIATION_PATTERN = /^\p{Script=Han}{2,8}$/u;
const STOP_WORDS = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'on', 'the', 'to']);
/** The school numbers the parts of a course as (一), (I) or 1, without any rule. */
const NUMERAL_FORMS = [
  ['1', 'i', '一'],
  ['2', 'ii', '二'],
  ['3', 'iii', '三'],
  ['4', 'iv', '四'],
];

function encloseValues(values: string[]): string {
  return ['', ...values, ''].join('\n');
}

function listSpellings(words: string[]): string[] {
  const numerals = NUMERAL_FORMS.find(forms => forms.includes(words.at(-1) ?? ''));
  const stem = words.slice(0, -1).join('');
  return numerals ? numerals.map(numeral => stem + numeral) : [words.join('')];
}

function getInitials(words: string[]): string {
  const initials = words
    .filter(word => /^[a-z]/.test(word) && !STOP_WORDS.has(word))
    .map(word => word.charAt(0));
  return initials.length > 1 ? initials.join('') : '';
}

function splitFields(fields: SearchFields['names']): string[][] {
  return fields.flatMap(field => (field ? [splitFoldedWords(field)] : []));
}

/** Folds the items' texts once, so that each query is a scan of plain strings. Indexes can be concatenated. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
): SearchIndex<Item> {
  return items.map(item => {
    const fields = getFields(item);
    const names = splitFields(fields.names);
    const details = splitFields(fields.details ?? []);
    const spellings = names.flatMap(listSpellings);
    return {
      item,
      names: encloseValues(spellings),
      initials: encloseValues(names.map(getInitials)),
      text: encloseValues([...spellings, ...details.map(words => words.join(''))]),
      words: encloseValues([...names, ...details].flat()),
    };
  });
}

function createTerm(word: string): QueryTerm {
  // Each gap excludes the character that follows it, so the pattern cannot backtrack.
  const [firstCharacter = '', ...otherCharacters] = Array.from(word);
  const subsequence =
    firstCharacter + otherCharacters.map(character => `[^\n${character}]*${character}`).join('');
  return {
    substring: word,
    prefix: `\n${word}`,
    exact: `\n${word}\n`,
    abbreviationPattern: ABBREVIATION_PATTERN.test(word) ? new RegExp(subsequence, 'u') : null,
  };
}

/** Lower is better. Infinity means no match. */
function rankTerm(entry: IndexEntry<unknown>, term: QueryTerm): number {
  const isSubstring = entry.text.includes(term.substring);
  if (isSubstring && entry.names.includes(term.exact)) return RANK.exactName;
  if (entry.initials.includes(term.exact)) return RANK.initials;
  if (!isSubstring)
    return term.abbreviationPattern?.test(entry.names) ? RANK.abbreviation : Infinity;
  if (entry.names.includes(term.prefix)) return RANK.namePrefix;
  return entry.words.includes(term.prefix) ? RANK.wordPrefix : RANK.substring;
}

function rankEntry(entry: IndexEntry<unknown>, terms: QueryTerm[]): number {
  let totalRank = 0;
  for (const term of terms) {
    totalRank += rankTerm(entry, term);
    if (totalRank === Infinity) break;
  }
  return totalRank;
}

/** The items that match every word of `query`, best first. Ties, and a blank query, keep index order. */
export function searchIndex<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = splitFoldedWords(query).slice(0, MAX_TERM_COUNT);
  if (words.length === 0) return query.trim() === '' ? index.map(entry => entry.item) : [];
  const terms = words.map(createTerm);
  const exactName = encloseValues([words.join('')]);
  // Ranks are small integers, so buckets replace a sort.
  const itemsByRank: Item[][] = [];
  for (const entry of index) {
    const termRank = rankEntry(entry, terms);
    if (termRank === Infinity) continue;
    const isExactPhrase = terms.length > 1 && entry.names.includes(exactName);
    (itemsByRank[isExactPhrase ? RANK.exactName : termRank] ??= []).push(entry.item);
  }
  return itemsByRank.flat();
}

/** For lists of up to a few hundred items. For longer lists, use `createSearcher`. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getFields: (item: Item) => SearchFields,
): Item[] {
  return query.trim() === '' ? [...items] : searchIndex(createSearchIndex(items, getFields), query);
}
