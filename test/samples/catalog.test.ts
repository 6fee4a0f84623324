import { expect } from 'vitest';
import { test } from '../support/backendTest';
import { fetchCatalog } from '../support/catalog';
import { thirdYearLogin } from '../support/logins';
import { getSamplePath, loadSampleJson } from './samples';

const TIMEOUT_MS = 180_000;

async function fetchSampleTerm(backend, termId) {
  backend.settings.MAX_CACHE_TTL_MS = undefined;
  await backend.school.sendCommand('catalog', {
    termDirectory: getSamplePath(`sis/terms/${termId}`),
  });
  return fetchCatalog(backend, await backend.signIn(thirdYearLogin), termId);
}

test.for(['114-2', '114-3', '115-1'])(
  'term %s loses no course and leaks no student',
  { timeout: TIMEOUT_MS },
  async (termId, { backend }) => {
    const expectedCourses = [
      ...loadSampleJson(`sis/terms/${termId}/courses.json`),
      ...loadSampleJson(`sis/terms/${termId}/locations.json`).extraCourses,
      ...loadSampleJson(`sis/terms/${termId}/teachers.json`).extraCourses,
    ];

    const offerings = await fetchSampleTerm(backend, termId);

    const offeringByCode = new Map(offerings.map(offering => [offering.code, offering]));
    expect(expectedCourses.filter(({ code }) => !offeringByCode.has(code))).toEqual([]);
    expect(
      expectedCourses.filter(
        ({ code, time }) => code && time && offeringByCode.get(code).slots.length === 0,
      ),
    ).toEqual([]);
    expect(offerings.filter(({ note }) => /測試[甲乙丙]|[GM]0000/.test(note))).toEqual([]);
  },
);
