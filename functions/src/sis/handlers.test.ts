import { setTimeout as sleep } from 'node:timers/promises';
import { getCourseListingsCall, listTermsCall } from '@nextbell/contract';
import { getRollCall } from '@nextbell/contract/attendance';
import { getClassTimetableCall, listClassesCall, listUnitsCall } from '@nextbell/contract/classes';
import { getTimetableCall } from '@nextbell/contract/timetable';
import { expect } from 'vitest';
import { test } from '../../../test/support/backendTest';
import { CACHE_EXPIRY_MS } from '../../../test/support/calls';
import { freshmanLogin, thirdYearLogin } from '../../../test/support/logins';
import { findMenuItem } from './menu';

const termId = '115-1';

test('listTerms marks the default term', async ({ backend }) => {
  const terms = await backend.call(listTermsCall, {}, await backend.signIn(thirdYearLogin));

  expect(terms.filter(term => term.isDefault)).toEqual([
    { id: termId, name: '115學年度第1學期', isDefault: true },
  ]);
});

test('getTimetable reports a page that is missing from the menu', async ({ backend }) => {
  await backend.school.configure({ hiddenMenuIds: ['AG222'] });
  const identity = await backend.signIn(thirdYearLogin);

  await expect(backend.call(getTimetableCall, { termId }, identity)).rejects.toMatchObject({
    code: 'not-in-menu',
  });
});

test('findMenuItem prefers the label to the id', () => {
  const menu = [
    { id: 'AG222', label: '其他' },
    { id: 'AG999', label: '個人課表查詢' },
  ];

  expect(findMenuItem(menu, { labels: ['個人課表'], id: 'AG222' }).id).toBe('AG999');
});

test('getCourseListings finds courses in the department and in general education', async ({
  backend,
}) => {
  const input = {
    termId,
    department: '資訊科學系',
    courseIds: ['115-1:0101', '115-1:0103', '115-1:none'],
  };

  const listings = await backend.call(
    getCourseListingsCall,
    input,
    await backend.signIn(thirdYearLogin),
  );

  expect(Object.values(listings).map(listing => listing.nameEn)).toEqual([
    'Data Structures',
    'Art and Society',
    null,
  ]);
});

test('listClasses returns ids that getClassTimetable accepts', async ({ backend }) => {
  const identity = await backend.signIn(thirdYearLogin);
  const classes = await backend.call(listClassesCall, { termId, unitId: '9100' }, identity);
  const classId = classes.find(({ name }) => name === '資科系三').id;

  const { courses } = await backend.call(getClassTimetableCall, { termId, classId }, identity);

  expect(courses.map(course => course.name)).toContain('資料結構');
});

test('an expired session does not fail another student’s concurrent shared request', async ({
  backend,
}) => {
  const expiredIdentity = await backend.signIn(freshmanLogin);
  await backend.school.expireSessions();
  const validIdentity = await backend.signIn(thirdYearLogin);
  await backend.school.configure({ latencyMs: 50 });

  const results = await Promise.allSettled(
    [expiredIdentity, validIdentity].map(identity =>
      backend.call(listUnitsCall, { termId }, identity),
    ),
  );

  expect(results[1].status).toBe('fulfilled');
});

test('a stale shared page is reloaded after the session is renewed', async ({ backend }) => {
  const fetchTimetable = identity =>
    backend.call(getClassTimetableCall, { termId, classId: '91001431' }, identity);
  const expiredIdentity = await backend.signIn(thirdYearLogin);
  await fetchTimetable(expiredIdentity);
  await backend.school.expireSessions();
  await sleep(CACHE_EXPIRY_MS);
  await expect(fetchTimetable(expiredIdentity)).rejects.toMatchObject({ code: 'session-expired' });

  await fetchTimetable(await backend.signIn(thirdYearLogin));

  expect(await backend.school.countRequests('ag304_03')).toBe(3);
});

test('getTimetable includes the roll', async ({ backend }) => {
  const identity = await backend.signIn(thirdYearLogin);

  const { roll } = await backend.call(getTimetableCall, { termId }, identity);

  expect(roll).toEqual(await backend.call(getRollCall, { termId }, identity));
});

test('getTimetable succeeds without a readable roll', async ({ backend }) => {
  const identity = await backend.signIn(thirdYearLogin);
  await backend.school.configure({ fault: 'down', faultPath: 'ak002' });

  expect(await backend.call(getTimetableCall, { termId }, identity)).toEqual({
    ...identity.timetable,
    roll: null,
  });
});
