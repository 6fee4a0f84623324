import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addKeywords, findMatchingKeyword, keywordInputSchema } from './keywords';

function matchesKeyword(input, text) {
  return findMatchingKeyword(addKeywords([], input, 0), text) !== undefined;
}

test.each([
  ['toeic', '多益TOEIC校園考'],
  ['ＡＩ', '生成式 ai 講座'],
  ['台北', '臺北市獎學金'],
  ['臺灣', '台灣黑熊'],
  ['傘\u3000黑色', '黑色折疊傘'],
  ['air pods', '白色 AirPods'],
  ['「獎學金」', '清寒獎學金'],
  ['C++', '誠徵 C++ 助教'],
])('%j matches %j', (input, text) => {
  expect(matchesKeyword(input, text)).toBe(true);
});

test.each([
  ['AI', 'Taipei AirPods'],
  ['.*', '任何公告'],
  ['紅色 傘', '黑色折疊傘'],
])('%j does not match %j', (input, text) => {
  expect(matchesKeyword(input, text)).toBe(false);
});

test('a list adds each distinct keyword once', () => {
  expect(addKeywords([{ text: '臺北', addedAt: 1 }], ' 台北，實習、TOEIC, toeic,', 2)).toEqual([
    { text: '臺北', addedAt: 1 },
    { text: '實習', addedAt: 2 },
    { text: 'TOEIC', addedAt: 2 },
  ]);
});

test.each([
  [' ，\u200b', 'required'],
  ['字'.repeat(51), 'tooLong'],
])('the input %j is refused as %s', (input, expectedMessage) => {
  expect(keywordInputSchema.safeParse(input).error.issues[0].message).toBe(expectedMessage);
});

test('any keyword matches a title that contains it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), input => {
      for (const keyword of addKeywords([], input, 0)) {
        expect(findMatchingKeyword([keyword], `公告 ${keyword.text} 通知`)).toBe(keyword);
      }
    }),
  );
});
