import { getCreditLimitsCall, getEnrolmentPhasesCall } from '@nextbell/contract/enrolment';
import {
  getLookupTimetableCall,
  getRoomUsageCall,
  listLookupEntriesCall,
} from '@nextbell/contract/lookups';
import { getCatalogPartCall } from '@nextbell/contract/offerings';
import { describe, expect } from 'vitest';
import { test } from '../../../test/support/backendTest';
import { freshmanLogin, thirdYearLogin } from '../../../test/support/logins';

const termId = '115-1';
const COMPUTER_SCIENCE = { kind: 'unit', id: '9100' };

async function callAsStudent(backend, call, input, login = thirdYearLogin) {
  return backend.call(call, { termId, ...input }, await backend.signIn(login));
}

async function fetchOfferings(backend, source, login) {
  return (await callAsStudent(backend, getCatalogPartCall, { source }, login)).offerings;
}

test('a unit includes the courses that only its class timetables list', async ({ backend }) => {
  const offerings = await fetchOfferings(backend, COMPUTER_SCIENCE);

  expect(offerings.find(({ name }) => name === '機器學習獨立研究')).toMatchObject({
    className: '資科系四',
    capacity: null,
  });
});

test('a course listed on two pages has its slot once', async ({ backend }) => {
  const offerings = await fetchOfferings(backend, COMPUTER_SCIENCE);

  expect(offerings.filter(({ code }) => code === '0101')).toMatchObject([
    { slots: [{ weekday: 2, periodStart: 3, periodEnd: 4, rooms: [{ label: 'G312' }] }] },
  ]);
});

test('a note loses the sentence that names students', async ({ backend }) => {
  const offerings = await fetchOfferings(backend, COMPUTER_SCIENCE);

  expect(offerings.find(({ code }) => code === '0901').note).toBe('請自備筆記型電腦。');
});

test('general education at Tianmu is read from the room timetables', async ({ backend }) => {
  const offerings = await fetchOfferings(backend, { kind: 'rooms', id: 'B' });

  expect(offerings.find(({ name }) => name === '認識星空')).toMatchObject({
    category: 'genEd',
    campusId: 'B',
    credits: 2,
  });
});

test('a second student causes no further lookup request', async ({ backend }) => {
  backend.settings.MAX_CACHE_TTL_MS = undefined;
  await fetchOfferings(backend, COMPUTER_SCIENCE);
  const requestCount = await backend.school.countRequests('ag304');

  await fetchOfferings(backend, COMPUTER_SCIENCE, freshmanLogin);

  expect(await backend.school.countRequests('ag304')).toBe(requestCount);
});

test('a teacher’s timetable has the teacher’s courses', async ({ backend }) => {
  const teachers = await callAsStudent(backend, listLookupEntriesCall, { kind: 'teacher' });
  const { id } = teachers.find(({ name }) => name === '林示範');

  const { courses } = await callAsStudent(backend, getLookupTimetableCall, { kind: 'teacher', id });

  expect(courses.map(({ name }) => name)).toEqual(['資料結構', '資料結構實習', '計算機概論']);
});

test('a room with an unparsable row has unknown usage', async ({ backend }) => {
  const renderRow = time =>
    `<tr bgcolor="#fffcee"><td>1<td>課${'<td>'.repeat(6)}<td>${time}<td>師</tr>`;
  const page = `<table>${renderRow('(一)1-2')}${renderRow('(一)98-99')}</table>`;
  await backend.school.configure({ responseOverrides: { 'ag302_02.jsp': page } });

  const rooms = await callAsStudent(backend, getRoomUsageCall, { campusId: 'B' });

  expect(new Set(rooms.map(({ slots }) => slots))).toEqual(new Set([null]));
});

test('getRoomUsage fails if no room timetable loads', async ({ backend }) => {
  await backend.school.configure({ fault: 'garbage', faultPath: 'ag302_02' });

  await expect(callAsStudent(backend, getRoomUsageCall, { campusId: 'B' })).rejects.toMatchObject({
    code: 'page-unrecognized',
  });
});

test('credit limits are null if the menu has no such page', async ({ backend }) => {
  await backend.school.configure({ hiddenMenuIds: ['AG311'] });

  expect(await callAsStudent(backend, getCreditLimitsCall)).toEqual({ limits: null });
});

test('phases are read from the enrolment notice', async ({ backend }) => {
  const phases = await callAsStudent(backend, getEnrolmentPhasesCall);

  expect(phases.map(({ kind }) => kind)).toEqual(['first', 'second', 'manual']);
});

describe('with a second enrolment notice', () => {
  const NOTICE_PATHS = ['406-1970-9701,r70.php', '406-1970-9702,r70.php'];
  const NOT_AN_ARTICLE = '<p>See the attachment.</p>';

  function configureNotices({ school }, pages, fault = {}) {
    const items = NOTICE_PATHS.map(
      path =>
        `<div class="d-item"><div class="mtitle"><a href="${path}">選課時程</a></div><i class="mdate">2026-10-16</i></div>`,
    );
    const board = `<div id="pageptlist">${items.join('')}</div>`;
    return school.configure({
      responseOverrides: { '403-1970-70-1.php': board, ...pages },
      ...fault,
    });
  }

  test('one that is not an article is skipped', async ({ backend }) => {
    await configureNotices(backend, { [NOTICE_PATHS[1]]: NOT_AN_ARTICLE });

    expect(await callAsStudent(backend, getEnrolmentPhasesCall)).toHaveLength(3);
  });

  test('the call fails if neither is an article', async ({ backend }) => {
    await configureNotices(
      backend,
      Object.fromEntries(NOTICE_PATHS.map(path => [path, NOT_AN_ARTICLE])),
    );

    await expect(callAsStudent(backend, getEnrolmentPhasesCall)).rejects.toMatchObject({
      code: 'page-unrecognized',
    });
  });

  test('the call fails if one is unreachable', async ({ backend }) => {
    await configureNotices(backend, {}, { fault: 'down', faultPath: NOTICE_PATHS[1] });

    await expect(callAsStudent(backend, getEnrolmentPhasesCall)).rejects.toMatchObject({
      code: 'school-unreachable',
    });
  });
});
