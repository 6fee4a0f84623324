import type { ReactNode } from 'react';
import { setMembership } from '@/shared/collections';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { runAction } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { ExtraMeeting, Meeting, Schedule } from '@/shared/schedule/types';
import { useRecord } from '@/shared/storage/useRecord';
import { removeExtraMeeting, saveExtraMeeting, setMeetingCancelled } from '../data/meetingChanges';
import { mutedCourseIdsRecord } from '../data/records';

interface MeetingActionsProps {
  schedule: Schedule;
  meeting: Meeting;
  onOpenForm: (mode: 'move' | 'add' | 'editEntry') => void;
  onDone: () => void;
}

export function MeetingActions({
  schedule,
  meeting,
  onOpenForm,
  onDone,
}: MeetingActionsProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const mutedCourseIds = useRecord(mutedCourseIdsRecord);
  const { isOwnEntry } = meeting.course;
  const extraMeeting = schedule.changes.extraMeetings.find(({ id }) => id === meeting.id);

  function changeCancellation(isCancelled: boolean): void {
    runAction(setMeetingCancelled(records, meeting, isCancelled).then(onDone), {
      message: t(isCancelled ? 'schedule.meeting.cancelled' : 'schedule.meeting.restored'),
      undo: () => setMeetingCancelled(records, meeting, !isCancelled),
    });
  }

  function revertChange(change: ExtraMeeting): void {
    runAction(removeExtraMeeting(records, schedule.termId, change.id).then(onDone), {
      message: t(change.movedFromId ? 'schedule.meeting.restored' : 'schedule.meeting.removed'),
      undo: () => saveExtraMeeting(records, schedule.termId, change),
    });
  }

  function changeMuted(isMuted: boolean): void {
    runAction(
      records.update(mutedCourseIdsRecord, ids => setMembership(ids, meeting.course.id, isMuted)),
    );
  }

  return (
    <RowGroup>
      {isOwnEntry && (
        <ListRow
          icon="create-outline"
          tone="neutral"
          title={t('schedule.ownEntry.edit')}
          onPress={() => onOpenForm('editEntry')}
        />
      )}
      {!isOwnEntry && (
        <ListRow
          icon="swap-horizontal-outline"
          tone="neutral"
          title={t('schedule.meeting.move')}
          onPress={() => onOpenForm('move')}
        />
      )}
      {!isOwnEntry && (
        <ListRow
          icon="add-outline"
          tone="neutral"
          title={t('schedule.meeting.add')}
          onPress={() => onOpenForm('add')}
        />
      )}
      {extraMeeting && (
        <ListRow
          icon="arrow-undo-outline"
          tone="neutral"
          title={t(
            extraMeeting.movedFromId ? 'schedule.meeting.moveBack' : 'schedule.meeting.remove',
          )}
          onPress={() => revertChange(extraMeeting)}
        />
      )}
      {meeting.cancellation === 'student' && (
        <ListRow
          icon="refresh-outline"
          tone="neutral"
          title={t('schedule.meeting.restore')}
          onPress={() => changeCancellation(false)}
        />
      )}
      {meeting.cancellation === null && meeting.origin !== 'added' && (
        <ListRow
          icon="close-outline"
          tone="neutral"
          title={t('schedule.meeting.cancel')}
          subtitle={isOwnEntry ? undefined : t('schedule.meeting.cancelHint')}
          onPress={() => changeCancellation(true)}
        />
      )}
      <SwitchRow
        icon="notifications-off-outline"
        tone="neutral"
        title={t(isOwnEntry ? 'schedule.ownEntry.mute' : 'schedule.meeting.mute')}
        isChecked={mutedCourseIds.includes(meeting.course.id)}
        onChange={changeMuted}
      />
    </RowGroup>
  );
}
