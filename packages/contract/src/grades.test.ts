import fc from 'fast-check';
import { expect, test } from 'vitest';
import { curricula } from './campus/scienceCurricula';
import { getCourseKey } from './grades';

test.each([
  ['英文(一)', '英文(I)'],
  ['英文(一)', '英文 （Ⅰ）'],
  ['英文(三)', '英文(III)：教育'],
  ['英文(三)', '英文Ⅲ'],
  ['Java程式設計', 'ＪＡＶＡ 程式設計'],
])('getCourseKey equates %s and %s', (first, second) => {
  expect(getCourseKey(first)).toBe(getCourseKey(second));
});

test.each([
  ['英文(一)', '英文(II)'],
  ['資料結構', '資料結構實習'],
  ['體育(桌球)', '體育(羽球)'],
  ['生成式AI', '生成式A(一)'],
])('getCourseKey distinguishes %s from %s', (first, second) => {
  expect(getCourseKey(first)).not.toBe(getCourseKey(second));
});

test('getCourseKey is idempotent', () => {
  const names = fc.string({ unit: fc.constantFrom(...'英文一二IVⅢ1()（）： ') });

  fc.assert(fc.property(names, name => getCourseKey(getCourseKey(name)) === getCourseKey(name)));
});

test.each(curricula)(
  'the required courses of $id $entryYears add up to its required credits',
  curriculum => {
    const credits = Object.values(curriculum.requiredCourses).reduce((sum, value) => sum + value);

    expect(credits).toBe(curriculum.requiredCredits);
  },
);
