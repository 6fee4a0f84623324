import { expect, test } from 'vitest';
import { createOffering } from '../../../../test/support/offerings';
import { createSlot } from '../../../../test/support/schedule';
import { listCatalogSources } from './catalogSources';
import { NO_FILTERS, searchOfferings } from './searchOfferings';

const offerings = [
  createOffering('0102', [createSlot(2, 3, 4)], {
    name: '線性代數',
    nameEn: 'Linear Algebra',
    teachers: ['黃假設'],
    campusId: 'A',
  }),
  createOffering('0205', [createSlot(5, 6, 7)], {
    name: '英文(二)',
    category: 'genEd',
    campusId: 'B',
  }),
  createOffering('0300', [], { name: '貨幣銀行學', nameEn: 'Money and Banking' }),
];

function searchCodes(query, filters = {}, plannedCourses = []) {
  return searchOfferings(offerings, query, { ...NO_FILTERS, ...filters }, plannedCourses).map(
    ({ code }) => code,
  );
}

test.each([
  ['线代', ['0102']],
  ['黄假设', ['0102']],
  ['0205', ['0205']],
  ['二3-4', ['0102']],
  ['（二）３～４', ['0102']],
  ['星期二 第4節', ['0102']],
  ['週五', ['0205']],
  ['Tuesday 4 algebra', ['0102']],
  ['tue 5', []],
  ['英文(二)', ['0205']],
  ['英文二 0205', ['0205']],
  ['money', ['0300']],
])('the query %j finds %j', (query, expectedCodes) => {
  expect(searchCodes(query)).toEqual(expectedCodes);
});

test.each([{ campusId: 'B' }, { category: 'genEd' }, { weekday: 5 }, { period: 7 }])(
  'the filter %j keeps one course',
  filters => {
    expect(searchCodes('', filters)).toEqual(['0205']);
  },
);

test('the free-period filter drops clashing and untimed courses', () => {
  expect(
    searchCodes('', { fitsFreePeriods: true }, [createOffering('own', [createSlot(2, 4, 5)])]),
  ).toEqual(['0205']);
});

test('the student’s department loads first', () => {
  const units = [
    { id: '7200', name: '幼兒教育學系' },
    { id: '7100', name: '教育學系' },
  ];

  expect(listCatalogSources(units, '教育學系')[0]).toEqual({ kind: 'unit', id: '7100' });
});
