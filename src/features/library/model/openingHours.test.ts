import { DAY_MS, toDayInterval, toSchoolDate } from '@nextbell/contract';
import { campusData } from '@nextbell/contract/campus/data';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyLanguage } from '@/app/locales';
import { parseTaipeiTime } from '../../../../test/support/time';
import { formatStatus } from './format';
import { getLibraryStatus } from './openingHours';

await applyLanguage('en');

const eveningClosure = {
  start: parseTaipeiTime('2026-10-21 17:00'),
  end: parseTaipeiTime('2026-10-22 00:00'),
};
const calendar = {
  campusData,
  closures: [{ ...toDayInterval('2026-10-14'), campusId: 'A', description: { zh: '停班停課' } }],
  notices: [
    { title: '閉館', campusIds: ['A'], intervals: [toDayInterval('2026-10-24')] },
    { title: '提早閉館', campusIds: [], intervals: [eveningClosure] },
  ],
};

test.each([
  ['a weekday', 'A', '2026-10-20 08:30', 'Library is open until 21:30'],
  ['early morning', 'B', '2026-10-20 08:30', 'Library opens at 09:00'],
  ['closing time', 'A', '2026-10-20 21:30', 'Library opens tomorrow at 08:30'],
  ['an early closure of both', 'B', '2026-10-21 12:00', 'Library is open until 17:00'],
  ['a closure before a holiday', 'A', '2026-10-24 12:00', 'Library opens Tue 27 Oct at 08:30'],
  ['the other campus’s closure', 'B', '2026-10-24 12:00', 'Library is open until 15:00'],
  ['a typhoon day', 'A', '2026-10-14 12:00', 'Library opens tomorrow at 08:30'],
  ['summer', 'A', '2026-07-15 12:00', 'Library is open until 17:00'],
  ['winter', 'A', '2027-01-20 12:00', 'Library hours vary in the vacation'],
  ['the last night of term', 'A', '2027-01-10 22:00', 'Library is closed'],
])('status for %s', (_, campusId, time, expected) => {
  const now = parseTaipeiTime(time);

  expect(formatStatus(getLibraryStatus(calendar, campusId, now), toSchoolDate(now))).toBe(expected);
});

test('the library is open at the opening time that it announces', () => {
  fc.assert(
    fc.property(
      fc.nat(120),
      fc.nat(DAY_MS),
      fc.constantFrom('A', 'B'),
      (dayCount, timeMs, campusId) => {
        const now = parseTaipeiTime('2026-09-07 00:00') + dayCount * DAY_MS + timeMs;
        const { opensAt = now } = getLibraryStatus(calendar, campusId, now);
        return opensAt >= now && getLibraryStatus(calendar, campusId, opensAt).state === 'open';
      },
    ),
  );
});
