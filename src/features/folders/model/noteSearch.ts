import { createSearcher } from '@/shared/search';
import { splitFoldedWords } from '@/shared/search/foldText';
import type { Note } from '@/shared/sync';
import { listNoteLines } from './note';

const LEADING_CONTEXT_LENGTH = 16;
const TRAILING_CONTEXT_LENGTH = 120;

/** Part of one line of a note, split around a match. */
export interface Excerpt {
  /** An index into `listNoteLines`. */
  lineIndex: number;
  before: string;
  match: string;
  after: string;
}

export const noteSearcher = createSearcher((note: Note) => ({
  names: [],
  details: listNoteLines(note),
}));

function splitAroundMatch(line: string, term: string): Omit<Excerpt, 'lineIndex'> | null {
  const characters = line.match(/\P{M}\p{M}*/gu) ?? [];
  // Folding changes lengths, so each folded code unit is mapped back to its source character.
  const foldedCharacters = characters.map(character => splitFoldedWords(character).join(''));
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array.from({ length: folded.length }, () => index),
  );
  const offset = foldedCharacters.join('').indexOf(term);
  const firstIndex = sourceIndexes[offset];
  const lastIndex = sourceIndexes[offset + term.length - 1];
  if (firstIndex === undefined || lastIndex === undefined) return null;

  const isTruncated = firstIndex > 2 * LEADING_CONTEXT_LENGTH;
  const before = characters.slice(
    isTruncated ? firstIndex - LEADING_CONTEXT_LENGTH : 0,
    firstIndex,
  );
  return {
    before: (isTruncated ? '…' : '') + before.join(''),
    match: characters.slice(firstIndex, lastIndex + 1).join(''),
    after: characters.slice(lastIndex + 1, lastIndex + 1 + TRAILING_CONTEXT_LENGTH).join(''),
  };
}

/** The first occurrence of the whole query in `note`, or else of the query's first word. */
export function findExcerpt(note: Note, query: string): Excerpt | null {
  const words = splitFoldedWords(query);
  if (words[0] === undefined) return null;
  for (const term of [words.join(''), words[0]]) {
    for (const [lineIndex, line] of listNoteLines(note).entries()) {
      const parts = splitFoldedWords(line).join('').includes(term) && splitAroundMatch(line, term);
      if (parts) return { lineIndex, ...parts };
    }
  }
  return null;
}
