import { readFileSync } from 'node:fs';
import { parseRoom } from '@nextbell/contract/campus/room';
import { describe, expect, test } from 'vitest';
import { parseHtml } from '../../functions/src/parsing/html';
import { assertLoginNotRejected } from '../../functions/src/sis/login';
import { parseMeetingCell } from '../../functions/src/sis/meetingCell';
import { getSamplePath, loadSampleJson, readSample } from './samples';

test.each([
  ['offerings', 'ag203_1'],
  ['class-timetable', 'ag304_03'],
])('the %s page equals its expected file', async (kind, name) => {
  expect(await readSample(kind, `sis/pages/${name}.html`)).toStrictEqual(
    loadSampleJson(`sis/pages/${name}.expected.json`),
  );
});

test.each([
  ['locked', 'account-locked'],
  ['wrong-password', 'invalid-credentials'],
])('the vendor’s %s page is reported as %s', (name, code) => {
  const $ = parseHtml(readFileSync(getSamplePath(`sis/vendor/nkust-perchk-${name}.html`), 'utf8'));

  expect(() => assertLoginNotRejected($)).toThrow(expect.objectContaining({ code }));
});

describe.each(['114-2', '114-3', '115-1'])('term %s', termId => {
  const locations = loadSampleJson(`sis/terms/${termId}/locations.json`);
  const courses = [
    ...loadSampleJson(`sis/terms/${termId}/courses.json`),
    ...locations.extraCourses,
  ];

  test('every time string yields one timed entry per weekday mark', () => {
    for (const { time } of courses) {
      const timedEntries = parseMeetingCell(time).filter(entry => entry.periods.length > 0);
      expect(timedEntries, time).toHaveLength(time.split('(').length - 1);
    }
  });

  test('every floor is stated in its room string', () => {
    const roomTexts = [
      ...locations.entries.map(({ name }) => name),
      ...courses.flatMap(({ classroom = '' }) => classroom.split(',')),
    ];
    for (const text of roomTexts) {
      const floor = parseRoom(text, 'A')?.floor ?? null;
      if (floor === null) continue;
      const evidence =
        floor > 0
          ? `[A-Z]${floor}(\\d\\d| )|${floor} ?[樓F]`
          : `[A-Z][Bb][0${-floor}]|地下 ${-floor}`;
      expect(text).toMatch(new RegExp(evidence));
    }
  });
});
