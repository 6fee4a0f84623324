import { getAcademicCalendarCall } from '@nextbell/contract/academicCalendar';
import { listCalendarEntriesCall } from '@nextbell/contract/calendarEntries';
import { calendar } from '@nextbell/contract/campus/calendar';
import fc from 'fast-check';
import { expect } from 'vitest';
import { renderCalendarPdf } from '../../../dev/school/timetable/calendarPdf';
import { test } from '../../../test/support/backendTest';
import { parseEntries } from './calendarEntries';
import { parseTermCalendar } from './termCalendar';

const STUDENT = { uid: 'student' };
const TERM_NOTES = [
  ['2026-09-07', '【教】開學日(開始上課)'],
  ['2027-01-11', '【教】寒假開始'],
];

test.each([
  ['中秋節(放假一日)', 'holiday'],
  ['國慶日遇例假日補假一日', 'holiday'],
  ['彈性放假(補6月5日畢業典禮)', 'holiday'],
  ['畢業典禮(於4月2日彈性放假)', 'other'],
  ['教師節(不放假)', 'other'],
  ['補行上班上課(補10月9日調整放假)', 'makeupDay'],
  ['期中考成績繳交截止', 'deadline'],
  ['競技運動代表隊寒假集訓開始', 'other'],
  ['行政會議', 'staff'],
])('%s is of kind %s', (text, expectedKind) => {
  expect(parseEntries({ date: '2026-10-09', text })).toMatchObject([{ kind: expectedKind }]);
});

test('a range continues into the next year', () => {
  const [entry] = parseEntries({
    date: '2026-12-28',
    text: '【教】12月28日–1月8日教師彈性補充教學',
  });

  expect(entry).toMatchObject({ endDate: '2027-01-08', title: { zh: '教師彈性補充教學' } });
});

test('an entry without an office has the previous entry’s', () => {
  const entries = parseEntries({ date: '2026-09-07', text: '【教】開學日；註冊日;【體】集訓' });

  expect(entries.map(entry => entry.office)).toEqual(['教', '教', '體']);
});

test('no entry ends before it starts', () => {
  fc.assert(
    fc.property(fc.nat(14), fc.nat(33), fc.string(), (month, day, suffix) => {
      const text = `10月9日–${month}月${day}日活動${suffix}`;
      const entries = parseEntries({ date: '2026-10-09', text });
      return entries.length > 0 && entries.every(entry => entry.endDate >= entry.startDate);
    }),
  );
});

test('a make-up day follows the weekday of the day that it replaces', async () => {
  const notes = [...TERM_NOTES, ['2026-10-17', '【教】補行上課(補10月9日)']];

  const { events } = await parseTermCalendar(await renderCalendarPdf('115-1', notes));

  expect(events).toMatchObject([{ kind: 'makeupDay', startDate: '2026-10-17', followsWeekday: 5 }]);
});

test('a PDF without text is an error that names the cause', async () => {
  const pdf = await renderCalendarPdf('115-1', []);

  await expect(parseTermCalendar(pdf)).rejects.toThrow('no readable text');
});

test('a calendar without the term’s end is an error', async () => {
  const pdf = await renderCalendarPdf('115-1', TERM_NOTES.slice(0, 1));

  await expect(parseTermCalendar(pdf)).rejects.toThrow('start or end');
});

test('a file that is not a PDF is an error', async () => {
  await expect(parseTermCalendar(Buffer.from('<html>'))).rejects.toThrow('not a calendar PDF');
});

test('the function finds and reads the linked PDFs', async ({ backend }) => {
  const { terms } = await backend.call(getAcademicCalendarCall, {}, STUDENT);

  expect(terms).toEqual(calendar.terms);
});

test('one unreadable PDF is reported and the others are returned', async ({ backend }) => {
  await backend.school.sendCommand('calendar', { scannedTermIds: ['115-2'] });

  const { entries, failedTermIds } = await backend.call(listCalendarEntriesCall, {}, STUDENT);

  expect(failedTermIds).toEqual(['115-2']);
  expect(entries.filter(entry => entry.kind === 'classesStart')).toHaveLength(3);
});

test('no readable PDF is an error, not an empty calendar', async ({ backend }) => {
  await backend.school.sendCommand('calendar', { termIds: ['115-1'], scannedTermIds: ['115-1'] });

  await expect(backend.call(getAcademicCalendarCall, {}, STUDENT)).rejects.toMatchObject({
    code: 'page-unrecognized',
  });
});
