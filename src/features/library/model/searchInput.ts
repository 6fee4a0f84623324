import { parseIsbn } from '@nextbell/contract/isbn';
import { MAX_SEARCH_TEXT_LENGTH } from '@nextbell/contract/libraryCatalog';
import type { ParseKeys } from 'i18next';

export type SearchInput =
  | { kind: 'text'; text: string }
  | { kind: 'isbn'; isbn: string }
  | { kind: 'invalid'; messageKey: ParseKeys };

/** Text in the shape of an ISBN is treated as one, so that a mistyped digit is reported. */
export function parseSearchInput(typedText: string): SearchInput {
  if (typedText === '') return { kind: 'text', text: '' };
  const { isbn, error } = parseIsbn(typedText);
  if (isbn) return { kind: 'isbn', isbn };
  if (error === 'checkDigit')
    return { kind: 'invalid', messageKey: 'library.isbnErrors.checkDigit' };

  const text = typedText
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  return text.length > MAX_SEARCH_TEXT_LENGTH
    ? { kind: 'invalid', messageKey: 'validation.tooLong' }
    : { kind: 'text', text };
}
