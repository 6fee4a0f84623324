import { MINUTE_MS, toSchoolDate, type Instant } from '@nextbell/contract';
import { uniqBy } from 'es-toolkit/array';
import type { LibraryPhoto } from '@/device/media';
import { sortBy } from '@/shared/collections';
import { findNextMeeting, listActiveMeetingsOn } from '@/shared/schedule/meetings';
import type { Meeting, Schedule, ScheduledCourse } from '@/shared/schedule/types';
import type { Photo } from './photo';

/** The board is often photographed just before or after the bell. */
const CLASS_MARGIN_MS = 10 * MINUTE_MS;

export interface ImportGroup {
  meeting: Meeting;
  photos: LibraryPhoto[];
}

function getDistanceMs({ start, end }: Meeting, instant: Instant): number {
  // `end` is exclusive.
  return Math.max(0, start - instant, instant - (end - 1));
}

/** The meeting in progress, or else the nearest within the margin. A clash gives several. */
export function listMeetingsNear(schedule: Schedule, instant: Instant): Meeting[] {
  const meetings = listActiveMeetingsOn(schedule, toSchoolDate(instant));
  const maxDistanceMs = Math.min(
    CLASS_MARGIN_MS,
    ...meetings.map(meeting => getDistanceMs(meeting, instant)),
  );
  return uniqBy(
    meetings.filter(meeting => getDistanceMs(meeting, instant) <= maxDistanceMs),
    meeting => meeting.course.id,
  );
}

/** Null outside class and during a clash. */
export function findCourseAt(schedule: Schedule, instant: Instant): ScheduledCourse | null {
  const [meeting, ...otherMeetings] = listMeetingsNear(schedule, instant);
  return meeting && otherMeetings.length === 0 ? meeting.course : null;
}

/** The default course of a new note: the current class, today's latest, or the next. */
export function suggestCourse(schedule: Schedule, now: Instant): ScheduledCourse | null {
  const meeting =
    listMeetingsNear(schedule, now)[0] ??
    listActiveMeetingsOn(schedule, toSchoolDate(now))
      .filter(({ start }) => start <= now)
      .at(-1) ??
    findNextMeeting(schedule, now);
  return meeting?.course ?? schedule.courses[0] ?? null;
}

/** Groups the library photos that were taken in class and are not imported yet, newest first. */
export function listImportGroups(
  schedule: Schedule,
  libraryPhotos: readonly LibraryPhoto[],
  { storedPhotos, courseId }: { storedPhotos: readonly Photo[]; courseId?: string },
): ImportGroup[] {
  const importedIds = new Set(storedPhotos.map(photo => photo.libraryId));
  const groupByMeeting = new Map<Meeting, ImportGroup>();
  for (const photo of sortBy(libraryPhotos, ({ takenAt }) => takenAt)) {
    const meeting = listMeetingsNear(schedule, photo.takenAt).find(
      ({ course }) => courseId === undefined || course.id === courseId,
    );
    if (!meeting || importedIds.has(photo.id)) continue;
    const group = groupByMeeting.get(meeting) ?? { meeting, photos: [] };
    group.photos.push(photo);
    groupByMeeting.set(meeting, group);
  }
  return [...groupByMeeting.values()].reverse();
}
