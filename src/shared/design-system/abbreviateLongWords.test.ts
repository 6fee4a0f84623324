import { expect, test } from 'vitest';
import { abbreviateLongWords } from './abbreviateLongWords';

test.each([
  ['Data Structures', 5.1, 'Data Structures'],
  ['Formal Languages', 5.1, 'Formal Languag.'],
  ['Data Structures', 3, 'Data Struc.'],
  ['Data Structures', 0, 'Data Str.'],
  ['資料結構與演算法實習', 3, '資料結構與演算法實習'],
])('%s in a line of %d em is %s', (text, maxWidthEm, expected) => {
  expect(abbreviateLongWords(text, maxWidthEm)).toBe(expected);
});
