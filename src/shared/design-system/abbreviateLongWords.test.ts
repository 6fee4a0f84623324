import { expect, test } from 'vitest';
import { abbreviateLongWords } from './abbreviateLongWords';

test.each([
  ['Data Structures', 10, 'Data Structures'],
  ['Data Structures', 7, 'Data Struc.'],
  ['Data Structures', 0, 'Data Str.'],
  ['資料結構與演算法實習', 7, '資料結構與演算法實習'],
])('%s in %i letters a line is %s', (text, maxLetterCount, expected) => {
  expect(abbreviateLongWords(text, maxLetterCount)).toBe(expected);
});
