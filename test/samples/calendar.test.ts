import { listDates } from '@nextbell/contract';
import { calendar, getOfficialTermId } from '@nextbell/contract/campus/calendar';
import { describe, expect, test } from 'vitest';
import { loadSampleJson, readSample } from './samples';

const readCalendar = termId => readSample('calendar', `sis/calendar/${termId}.pdf`);

function listHolidays(events) {
  return events
    .filter(event => event.kind === 'holiday')
    .toSorted((first, second) => first.startDate.localeCompare(second.startDate));
}

describe.each(calendar.terms)('the calendar PDF of $id', bundledTerm => {
  test('gives the term’s dates and exam weeks', async () => {
    expect((await readCalendar(bundledTerm.id)).term).toEqual(bundledTerm);
  });

  test('gives the bundled holidays', async () => {
    const { events } = await readCalendar(bundledTerm.id);

    const bundledEvents = calendar.events.filter(
      event => getOfficialTermId(event.startDate) === bundledTerm.id,
    );
    expect(listHolidays(events)).toEqual(listHolidays(bundledEvents));
  });

  test('has the entries that an independent parser found', async () => {
    const { entries } = await readCalendar(bundledTerm.id);

    const expectedEntries = loadSampleJson(`sis/calendar/${bundledTerm.id}.json`);
    expect(entries.map(entry => entry.startDate)).toEqual(expectedEntries.map(entry => entry.date));
  });
});

test.each([
  ['115-1', '09-25 09-28 10-09 10-10 10-25 10-26 11-30 12-25 01-01'],
  [
    '115-2',
    '02-04 02-05 02-06 02-07 02-08 02-09 02-10 02-28 03-01 04-02 04-04 04-05 04-06 04-30 05-01 06-09',
  ],
])('the days off in %s', async (termId, expectedDays) => {
  const dates = listHolidays((await readCalendar(termId)).events).flatMap(listDates);

  expect(dates.map(date => date.slice(5)).join(' ')).toBe(expectedDays);
});

test('another PDF of the school is rejected', async () => {
  await expect(readSample('calendar', 'sis/bell-times.pdf')).rejects.toMatchObject({
    code: 'page-unrecognized',
  });
});
