import { setMembership } from '@/shared/collections';
import type { ExtraMeeting, Meeting, MeetingChanges } from '@/shared/schedule/types';
import type { RecordStore } from '@/shared/storage/RecordStore';
import { getMeetingChangesRecord } from './records';

export type MeetingSlot = Omit<ExtraMeeting, 'id' | 'courseId' | 'movedFromId'>;

function omitExtraMeeting(changes: MeetingChanges, meetingId: string): MeetingChanges {
  return {
    ...changes,
    cancelledIds: setMembership(changes.cancelledIds, meetingId, false),
    extraMeetings: changes.extraMeetings.filter(({ id }) => id !== meetingId),
  };
}

export function setMeetingCancelled(
  records: RecordStore,
  meeting: Meeting,
  isCancelled: boolean,
): Promise<void> {
  return records.update(getMeetingChangesRecord(meeting.course.termId), changes => ({
    ...changes,
    cancelledIds: setMembership(changes.cancelledIds, meeting.id, isCancelled),
  }));
}

export function setWeekCleared(
  records: RecordStore,
  termId: string,
  week: number,
  isCleared: boolean,
): Promise<void> {
  return records.update(getMeetingChangesRecord(termId), changes => ({
    ...changes,
    clearedWeeks: setMembership(changes.clearedWeeks, week, isCleared),
  }));
}

/** Replaces any extra meeting with the same id. */
export function saveExtraMeeting(
  records: RecordStore,
  termId: string,
  extraMeeting: ExtraMeeting,
): Promise<void> {
  return records.update(getMeetingChangesRecord(termId), currentChanges => {
    const changes = omitExtraMeeting(currentChanges, extraMeeting.id);
    return { ...changes, extraMeetings: [...changes.extraMeetings, extraMeeting] };
  });
}

/** Deletes an added meeting, or returns a moved one to its timetable slot. */
export function removeExtraMeeting(
  records: RecordStore,
  termId: string,
  meetingId: string,
): Promise<void> {
  return records.update(getMeetingChangesRecord(termId), changes =>
    omitExtraMeeting(changes, meetingId),
  );
}

export function createAddedMeeting(
  { course }: Meeting,
  slot: MeetingSlot,
  now: number,
): ExtraMeeting {
  return { ...slot, id: `${course.id}+${now}`, courseId: course.id, movedFromId: null };
}

export function createMovedMeeting(
  changes: MeetingChanges,
  meeting: Meeting,
  slot: MeetingSlot,
): ExtraMeeting {
  const existing = changes.extraMeetings.find(({ id }) => id === meeting.id);
  return {
    id: `${meeting.id}>moved`,
    courseId: meeting.course.id,
    movedFromId: meeting.id,
    ...existing,
    ...slot,
  };
}
