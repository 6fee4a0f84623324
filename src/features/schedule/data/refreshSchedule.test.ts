import { expect, test, vi } from 'vitest';
import { launchWithOwner } from '../../../../test/support/localRuntime';
import { createTestPhone } from '../../../../test/support/runtime';
import { createCourse } from '../../../../test/support/schedule';
import { getCourseListingsQuery } from './queries';
import { getPickedCoursesRecord } from './records';
import { refetchListings } from './refreshSchedule';

const TERM_ID = '115-1';

function pickCourse({ records }, name) {
  return records.update(getPickedCoursesRecord(TERM_ID), courses => [
    ...courses,
    createCourse(name, []),
  ]);
}

function createListings({ courseIds }) {
  return Object.fromEntries(courseIds.map(id => [id, { nameEn: id, syllabusKey: null }]));
}

test('a course picked during a request gets its listing', async () => {
  const runtime = await launchWithOwner(createTestPhone());
  await pickCourse(runtime, 'Logic');
  vi.spyOn(runtime.api, 'call')
    .mockImplementation(async (_call, input) => createListings(input))
    .mockImplementationOnce(async (_call, input) => {
      await pickCourse(runtime, 'Art');
      return createListings(input);
    });

  await refetchListings(runtime, TERM_ID);

  const listings = runtime.records.get(getCourseListingsQuery(TERM_ID).record);
  expect(Object.keys(listings)).toEqual(['115-1:Logic', '115-1:Art']);
});
