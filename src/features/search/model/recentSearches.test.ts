import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addRecentSearch, MAX_RECENT_SEARCH_COUNT } from './recentSearches';

test('a repeated query moves to the front, regardless of case and spacing', () => {
  expect(addRecentSearch(['G312', 'linear algebra'], ' Linear  Algebra ')).toEqual([
    'Linear Algebra',
    'G312',
  ]);
});

test('a blank query is not remembered', () => {
  expect(addRecentSearch(['G312'], ' \u3000')).toEqual(['G312']);
});

test('the list never exceeds its limit', () => {
  fc.assert(
    fc.property(fc.array(fc.string(), { minLength: 10 }), queries => {
      expect(queries.reduce(addRecentSearch, []).length).toBeLessThanOrEqual(
        MAX_RECENT_SEARCH_COUNT,
      );
    }),
  );
});
