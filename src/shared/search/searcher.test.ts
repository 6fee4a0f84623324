import { expect, test, vi } from 'vitest';
import { createSearcher } from './searcher';

const algebra = { name: 'Linear Algebra' };
const banking = { name: 'Money and Banking' };
const getFields = ({ name }) => ({ names: [name] });

test('a blank query returns every item without indexing', () => {
  const readFields = vi.fn(getFields);

  expect(createSearcher(readFields).search([algebra, banking], ' ')).toEqual([algebra, banking]);
  expect(readFields).not.toHaveBeenCalled();
});

test('a changed list indexes only its new items', () => {
  const readFields = vi.fn(getFields);
  const { search } = createSearcher(readFields);
  search([algebra], 'bank');

  expect(search([algebra, banking], 'bank')).toEqual([banking]);
  expect(readFields.mock.calls).toEqual([[algebra], [banking]]);
});
