import { normalizeText, type Instant } from '@nextbell/contract';
import type { Notice } from '@nextbell/contract/campusStatus';
import { listClashingMeetings } from '@/shared/schedule/clashes';
import { findBuilding } from '@/shared/schedule/travel';
import type { Meeting, Schedule, ScheduledCourse } from '@/shared/schedule/types';

/** A shorter name, such as 英文 or 游泳, is also an everyday word. */
const MIN_DISTINCTIVE_LENGTH = 3;
const COLLECTIVE_TEACHER_PATTERN = /教師|老師/;

/** Whether `title` names the course or one of its teachers. */
export function mentionsCourse(title: string, { name, teachers }: ScheduledCourse): boolean {
  const fullName = normalizeText(name);
  const baseName = fullName.replace(/\(.*\)$/, '') || fullName;
  const terms = [
    fullName,
    baseName,
    `${baseName}課`,
    `「${baseName}」`,
    ...teachers.filter(teacher => !COLLECTIVE_TEACHER_PATTERN.test(teacher)).map(normalizeText),
  ];
  const text = normalizeText(title);
  return terms.some(term => term.length >= MIN_DISTINCTIVE_LENGTH && text.includes(term));
}

function coversVenue(
  schedule: Schedule,
  { campusIds, buildings }: Notice,
  meeting: Meeting,
): boolean {
  const buildingName = findBuilding(schedule.campusData, meeting)?.name.zh;
  return (
    (campusIds.length === 0 || campusIds.includes(meeting.campusId)) &&
    (buildings.length === 0 || buildings.some(({ zh }) => zh === buildingName))
  );
}

/** Whether `notice` announces a water or power cut during one of the course's remaining meetings. */
export function disruptsCourse(
  schedule: Schedule,
  notice: Notice,
  courseId: string,
  now: Instant,
): boolean {
  if (notice.kind === 'library') return false;
  return notice.intervals
    .flatMap(interval => listClashingMeetings(schedule, interval))
    .some(
      meeting =>
        meeting.course.id === courseId &&
        meeting.end > now &&
        coversVenue(schedule, notice, meeting),
    );
}
