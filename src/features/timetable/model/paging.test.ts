import { expect, test } from 'vitest';
import { createSchedule } from '../../../../test/support/schedule';
import { getPage } from './paging';
import { listSelectableTermIds } from './terms';

const REQUEST = {
  term: createSchedule([]).term,
  today: '2026-10-20',
  mode: 'week',
  firstWeekday: 1,
};

test('before the term, the next page is week 1', () => {
  const request = { ...REQUEST, today: '2026-09-04' };
  const firstPage = getPage(request);

  expect(firstPage).toMatchObject({ weekNumber: null, previousDate: null });
  expect(getPage({ ...request, selectedDate: firstPage.nextDate }).weekNumber).toBe(1);
});

test.each([
  [1, '2026-10-19'],
  [6, '2026-10-17'],
  [7, '2026-10-18'],
])('with first weekday %i, week 7 starts on %s', (firstWeekday, startDate) => {
  expect(getPage({ ...REQUEST, firstWeekday })).toMatchObject({
    weekNumber: 7,
    week: { startDate },
  });
});

test.each([1, 6, 7])('paging from weekday %i visits every week once', firstWeekday => {
  const request = { ...REQUEST, today: null, firstWeekday };
  const pages = [getPage(request)];
  while (pages.at(-1).nextDate)
    pages.push(getPage({ ...request, selectedDate: pages.at(-1).nextDate }));

  expect(pages.flatMap(page => page.weekNumber ?? [])).toEqual(
    Array.from({ length: 18 }, (_, index) => index + 1),
  );
});

test('a date after the term shows its last page', () => {
  expect(getPage({ ...REQUEST, selectedDate: '2099-01-01' })).toMatchObject({
    weekNumber: 18,
    nextDate: null,
  });
});

test('the term list omits old and distant terms', () => {
  const knownTermIds = ['99-1', '114-2', '114-3', '115-2', '115-5', '116-1'];

  expect(listSelectableTermIds(knownTermIds, '115-1')).toEqual([
    '115-2',
    '115-1',
    '114-3',
    '114-2',
  ]);
});
