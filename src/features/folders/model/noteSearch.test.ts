import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findExcerpt, noteSearcher } from './noteSearch';

const createNote = (body, itemTexts = []) => ({
  body,
  checklist: itemTexts.map(text => ({ text, done: false })),
});

test.each([
  ['AVL rotations', 'avl', 'AVL'],
  ['第三章 微積分基本定理', '微积分', '微積分'],
  ['ＤＦＳ　走訪', 'dfs', 'ＤＦＳ'],
  ['🌲 Cafe\u0301 notes', 'café', 'Cafe\u0301'],
  ['A binary heap is a binary tree', 'binary tree', 'binary tree'],
  ['Pointers in C++ (a.*b)', 'c++', 'C++'],
])('in %j, the query %j highlights %j', (body, query, expectedMatch) => {
  expect(findExcerpt(createNote(body), query).match).toBe(expectedMatch);
});

test('every word must occur, in the body or the checklist', () => {
  const notes = [createNote('Trees'), createNote('Trees', ['Read about heaps'])];

  expect(noteSearcher.search(notes, 'heap tree')).toEqual([notes[1]]);
});

test('a match late in a long line is shown with its context', () => {
  const note = createNote(`Title\n${'x'.repeat(40_000)} heap sort`);

  expect(findExcerpt(note, 'heap')).toEqual({
    lineIndex: 1,
    before: `…${'x'.repeat(15)} `,
    match: 'heap',
    after: ' sort',
  });
});

test('an excerpt is always a part of the note', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 10 });
  fc.assert(
    fc.property(text, text, (prefix, suffix) => {
      const note = createNote(`${prefix} Heap ${suffix}`);

      const { before, match, after } = findExcerpt(note, 'heap');

      expect(note.body).toContain(before + match + after);
    }),
  );
});
