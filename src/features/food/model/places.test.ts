import { expect, test } from 'vitest';
import { devCampusData } from '../../../../dev/campusData';
import { parseTaipeiTime } from '../../../../test/support/time';
import { inferCategory } from './categories';
import { EMPTY_FILTERS, filterPlaces } from './filters';
import { listCampusPlaces } from './places';

const places = listCampusPlaces(devCampusData, [], 'A');
const context = { now: parseTaipeiTime('2026-10-20 09:45'), favouriteIds: ['example-4'] };

test.each([
  [{ flags: ['closingSoon'] }, ['Example Breakfast Bar']],
  [{ flags: ['openNow', 'graded'] }, ['Example Canteen', 'Example Breakfast Bar']],
  [{ flags: ['favourites'] }, ['Example Greens']],
  [{ category: 'hotPot', maxPriceLevel: 3 }, ['Example Hot Pot']],
  [{ category: 'hotPot', maxPriceLevel: 2 }, []],
  [{ query: '宵夜面' }, ['Example Night Noodles']],
])('filters by %o', (filters, expectedNames) => {
  const matches = filterPlaces(places, { ...EMPTY_FILTERS, ...filters }, context);

  expect(matches.map(({ name }) => name.en)).toEqual(expectedNames);
});

test('an edited place keeps the city’s grade', () => {
  const editedPlace = { ...places[0], priceLevel: 4, hygieneGrade: null };

  expect(listCampusPlaces(devCampusData, [editedPlace], 'A')[0]).toMatchObject({
    priceLevel: 4,
    hygieneGrade: 'excellent',
  });
});

test.each([
  ['範例麵包屋', 'bakery'],
  ['範例牛肉麵', 'noodles'],
  ['範例大飯店', 'other'],
  ['Example Steak', 'other'],
])('infers the category of %s as %s', (name, expectedCategory) => {
  expect(inferCategory(name)).toBe(expectedCategory);
});
