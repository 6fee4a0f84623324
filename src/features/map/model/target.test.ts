import { campusData } from '@nextbell/contract/campus/data';
import { expect, test } from 'vitest';
import { listEntries, searchEntries } from './entries';
import { listFloors } from './floors';
import { findLinkedTarget } from './target';

const schedule = { campusData, courses: [], homeCampusId: 'A' };

test.each([
  [{ room: 'g313' }, { footprintId: 'G', roomLabel: 'G313', floor: 3 }],
  [
    { building: 'c', floor: '-1' },
    { footprintId: 'C', roomLabel: null, floor: -1 },
  ],
  [{ room: 'G313', floor: 'top' }, { floor: 3 }],
  [{ room: '田徑場' }, { footprintId: 'track', roomLabel: null }],
])('reads the link parameters %o', (params, expectedTarget) => {
  expect(findLinkedTarget(campusData, 'A', params)).toMatchObject(expectedTarget);
});

test.each([{}, { building: 'Z' }, { room: '校外場地' }, { room: 'E7PLAY 三重館' }])(
  'finds no target for %o',
  params => {
    expect(findLinkedTarget(campusData, 'B', params)).toBeNull();
  },
);

test.each([
  ['ｇ３１３', 'A/G313'],
  ['G 313', 'A/G313'],
  ['公誠樓313', 'A/G313'],
  ['天母C305', 'B/C305'],
  ['图书馆', 'A/L'],
  ['gym', 'B/A'],
  ['international', 'international'],
])('the query %s finds %s first', (query, expectedId) => {
  expect(searchEntries(schedule, query)[0].id).toBe(expectedId);
});

test('a room code on both campuses gives one result for each', () => {
  expect(searchEntries(schedule, 'C305').map(({ id }) => id)).toEqual(['A/C305', 'B/C305']);
});

test('a floor plan includes a linked room that the room list lacks', () => {
  const target = findLinkedTarget(campusData, 'A', { room: 'M303' });

  expect(listFloors(listEntries(schedule), target)).toContainEqual({
    floor: 3,
    roomLabels: ['M301A', 'M302A', 'M303', 'M304'],
  });
});
