import {
  listClubsCall,
  listEventsCall,
  listFacultyCall,
  listJobsCall,
  listLostItemsCall,
} from '@nextbell/contract/boards';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseTaipeiTime } from '../../../test/support/time';
import { parseClub } from './clubs';
import { EVENT_TITLE_PATTERN, parseEvent } from './events';
import { parseFacultyMember } from './faculty';
import { parseJob, parseShifts } from './jobs';
import { parseLostItem } from './lostItems';
import { findField, toPostText } from './postText';

function createText(lines, fields = {}) {
  return { title: '公告', lines, links: [], referenceDate: '2026-10-01', ...fields };
}

describe('findField', () => {
  test.each([
    [['地點：中正堂']],
    [['（二）地 點: 中正堂。']],
    [['3. 【地點】中正堂']],
    [['📍地點｜中正堂']],
    [['⫸地點', '中正堂']],
  ])('reads %j', lines => {
    expect(findField(createText(lines), ['地點'])).toBe('中正堂');
  });

  test('does not take the next field as the value of an empty one', () => {
    expect(findField(createText(['地點：', '2. 名額：30']), ['地點'])).toBeNull();
  });
});

describe('events', () => {
  test.each([
    [['活動日期：115/10/21（三）', '活動時間：14:00–16:00']],
    [['時間：１１５年１０月２１日下午２時至４時', '報名時間：10/1-10/15']],
    [['日期：10/21', '時間：10/21 14:00~16:00']],
  ])('reads the session of %j', lines => {
    expect(parseEvent(createText(lines)).sessions).toEqual([
      { start: parseTaipeiTime('2026-10-21 14:00'), end: parseTaipeiTime('2026-10-21 16:00') },
    ]);
  });

  test.each([
    ['115/10/21 講座', 1],
    ['10/21（三）講座', 1],
    ['10/21（二）講座', 0],
    ['10/21 講座', 0],
  ])('on an undated board, %s has %i sessions', (title, expectedCount) => {
    const text = toPostText({ title, publishedDate: null }, null, '2026-10-01');

    expect(parseEvent(text).sessions).toHaveLength(expectedCount);
  });

  test('does not take a deadline in the title for the session', () => {
    expect(parseEvent(createText([], { title: '工作坊（10/25 截止）' }))).toMatchObject({
      sessions: [],
      signUpDeadline: parseTaipeiTime('2026-10-25 23:59'),
    });
  });

  test.each([
    ['名額：1,200 人（尚餘 46 人）', 1200, 46],
    ['名額：30 人，額滿為止', 30, null],
    ['名額：24 人（已額滿）', 24, 0],
    ['名額：不限', null, null],
  ])('reads the seats of %s', (line, capacity, seatsLeft) => {
    expect(parseEvent(createText([line]))).toMatchObject({ capacity, seatsLeft });
  });

  test.each([
    ['博愛校區公誠樓 G203', { campusId: 'A', buildingCode: 'G', floor: 2 }],
    ['本校鴻坦樓', { campusId: 'B', buildingCode: 'B' }],
    ['行政大樓 C311', null],
    ['國家圖書館', null],
    ['Google Meet', null],
  ])('locates the venue %s', (venue, room) => {
    expect(parseEvent(createText([`地點：${venue}`]))).toMatchObject({ room });
  });

  test('a list of winners is not an event', () => {
    expect('英語演講競賽得獎名單').not.toMatch(EVENT_TITLE_PATTERN);
  });
});

describe('jobs', () => {
  test.each([
    ['每週一、三 13:00-17:00', ['1 13-17', '3 13-17']],
    ['星期二上午 9 時至 12 時；周五下午1時至5時', ['2 9-12', '5 13-17']],
    ['週一至週三 09:00～12:00', ['1 9-12', '2 9-12', '3 9-12']],
    ['週末 22:00-06:00', ['6 22-30', '7 22-30']],
    ['週一 09:00-12:00，週三另議', []],
    ['面議', []],
  ])('reads the shifts of %s', (hoursText, expectedShifts) => {
    const shifts = parseShifts(hoursText).map(
      ({ weekday, startMinute, endMinute }) => `${weekday} ${startMinute / 60}-${endMinute / 60}`,
    );

    expect(shifts).toEqual(expectedShifts);
  });

  test.each([
    ['截止日期：115/10/23 17:00', '2026-10-23 17:00'],
    ['申請期限：即日起至 11 月 15 日止', '2026-11-15 23:59'],
    ['意者請於10月30日（五）中午12時前寄送履歷', '2026-10-30 12:00'],
    ['收件至 1/5 24:00', '2027-01-05 23:59'],
  ])('reads the deadline of %s', (line, expectedTime) => {
    expect(parseJob(createText([line])).deadline).toBe(parseTaipeiTime(expectedTime));
  });

  test.each([
    ['可配合課表', true],
    ['固定班，無法配合課表', false],
  ])('the hours %s are flexible: %s', (hoursText, expectedValue) => {
    expect(parseJob(createText([`工作時間：${hoursText}`])).hasFlexibleHours).toBe(expectedValue);
  });
});

test('splits a faculty member’s rank and extension from the name and number', () => {
  expect(
    parseFacultyMember(
      createText(['電話：（０２）0000-0000＃9001'], { title: '陳範例副教授兼系主任' }),
    ),
  ).toMatchObject({
    name: '陳範例',
    rank: '副教授兼系主任',
    phoneNumber: '(02)0000-0000',
    extension: '9001',
  });
});

test.each([
  { call: listEventsCall, parseDetails: parseEvent },
  { call: listJobsCall, parseDetails: parseJob },
  { call: listLostItemsCall, parseDetails: parseLostItem },
  { call: listClubsCall, parseDetails: parseClub },
  { call: listFacultyCall, parseDetails: parseFacultyMember },
])('any text yields a valid post of $call.name', ({ call, parseDetails }) => {
  const post = {
    id: '1',
    boardId: '1',
    source: { zh: '' },
    title: '',
    url: 'https://school.example/',
    publishedDate: null,
    isArticle: true,
    isPartial: false,
  };
  const label = fc.constantFrom('時間', '地點', '名額', '報名截止', '工作時間', '拾獲日期', '電話');
  const fragment = fc.oneof(
    fc.constantFrom('週一', '至', '/', ':', '時', '博愛'),
    fc.nat(200),
    fc.string(),
  );
  const line = fc
    .tuple(label, fc.array(fragment))
    .map(([name, fragments]) => `${name}：${fragments.join('')}`);
  fc.assert(
    fc.property(fc.array(line), lines => {
      expect(
        call.postSchema.safeParse({ ...post, ...parseDetails(createText(lines)) }).success,
      ).toBe(true);
    }),
  );
});
