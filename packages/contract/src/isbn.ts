export type IsbnError = 'format' | 'notABook' | 'checkDigit';

/** `isbn` always has 13 digits. */
export type IsbnResult = { isbn: string; error: null } | { isbn: null; error: IsbnError };

const ISBN_10_PREFIX = '978';

function sumDigits(digits: string, getWeight: (index: number) => number): number {
  return Array.from(digits, Number).reduce(
    (sum, digit, index) => sum + digit * getWeight(index),
    0,
  );
}

export function appendIsbn13CheckDigit(twelveDigits: string): string {
  const sum = sumDigits(twelveDigits, index => (index % 2 === 0 ? 1 : 3));
  return `${twelveDigits}${(10 - (sum % 10)) % 10}`;
}

function appendIsbn10CheckDigit(nineDigits: string): string {
  const checkValue = sumDigits(nineDigits, index => index + 1) % 11;
  return `${nineDigits}${checkValue === 10 ? 'X' : checkValue}`;
}

/** Accepts either length, an "ISBN" label, hyphens, spaces, full-width digits and a lower-case x. */
export function parseIsbn(text: string): IsbnResult {
  const code = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^\s*ISBN(?:[- ]?1[03](?=[\s:]))?\s*:?/, '')
    .replace(/[\s\p{Pd}\p{Cf}\u2212]/gu, '');

  if (/^\d{9}[\dX]$/.test(code)) {
    const nineDigits = code.slice(0, 9);
    if (appendIsbn10CheckDigit(nineDigits) !== code) return { isbn: null, error: 'checkDigit' };
    return { isbn: appendIsbn13CheckDigit(ISBN_10_PREFIX + nineDigits), error: null };
  }
  if (!/^\d{13}$/.test(code)) return { isbn: null, error: 'format' };
  if (!/^97[89]/.test(code)) return { isbn: null, error: 'notABook' };
  if (appendIsbn13CheckDigit(code.slice(0, 12)) !== code)
    return { isbn: null, error: 'checkDigit' };
  return { isbn: code, error: null };
}

/** Null for the 979 prefix, which has no 10-digit form. */
export function toIsbn10(isbn13: string): string | null {
  return isbn13.startsWith(ISBN_10_PREFIX) ? appendIsbn10CheckDigit(isbn13.slice(3, 12)) : null;
}
