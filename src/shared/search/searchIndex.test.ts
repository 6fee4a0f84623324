import fc from 'fast-check';
import { expect, test } from 'vitest';
import { filterByQuery } from './searchIndex';

const COURSES = [
  { names: ['高等線性代數', 'Advanced Linear Algebra'], details: ['黃假設'] },
  { names: ['線性代數', 'Linear Algebra'], details: ['林示範', '0102'] },
  { names: ['作業系統', 'Operating Systems'], details: ['張演示'] },
  { names: ['臺灣史', 'History of Taiwan'] },
  { names: ['英文(Ⅱ)', null] },
  { names: ['C++程式設計', 'Café Programming'] },
];

function searchNames(query) {
  return filterByQuery(COURSES, query, course => course).map(course => course.names[0]);
}

test.each([
  ['線代', ['高等線性代數', '線性代數']],
  ['作业系统', ['作業系統']],
  ['台灣', ['臺灣史']],
  ['ＯＳ', ['作業系統']],
  ['  algebra   林 ', ['線性代數']],
  ['０１０２', ['線性代數']],
  ['英文二', ['英文(Ⅱ)']],
  ['英文（2）', ['英文(Ⅱ)']],
  ['c++', ['C++程式設計']],
  ['cafe', ['C++程式設計']],
  ['.*', []],
  ['代線', []],
])('the query %j matches %j', (query, expectedNames) => {
  expect(searchNames(query)).toEqual(expectedNames);
});

test('an exact name ranks first', () => {
  expect(searchNames('linear algebra')).toEqual(['線性代數', '高等線性代數']);
});

test('a blank query returns every item', () => {
  expect(searchNames('\u3000')).toHaveLength(COURSES.length);
});

test('any name matches itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), suffix => {
      const name = `課${suffix}`;
      expect(filterByQuery([name], name, item => ({ names: [item] }))).toEqual([name]);
    }),
  );
});
