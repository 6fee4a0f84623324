import { expect, test } from 'vitest';
import { needsTranslation } from './languages';

test.each([
  ['期中考試', 'ja', true],
  ['延長できません', 'ja', false],
  ['日語の基礎課程', 'en', true],
  ['Midterm', 'ja', false],
])('needsTranslation(%s, %s) is %s', (text, targetLanguage, expected) => {
  expect(needsTranslation(text, targetLanguage)).toBe(expected);
});
