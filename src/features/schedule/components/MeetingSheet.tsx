import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/shared/design-system/Sheet';
import { showToast } from '@/shared/design-system/toast';
import { formatDate } from '@/shared/i18n/format';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatCourseName } from '@/shared/schedule/format';
import type { Meeting } from '@/shared/schedule/types';
import {
  createAddedMeeting,
  createMovedMeeting,
  removeExtraMeeting,
  saveExtraMeeting,
  type MeetingSlot,
} from '../data/meetingChanges';
import { useSchedule } from '../data/useSchedule';
import { MeetingActions } from './MeetingActions';
import { MeetingDetails } from './MeetingDetails';
import { MeetingSlotForm } from './MeetingSlotForm';

interface MeetingSheetProps {
  meeting: Meeting;
  onClose: () => void;
}

export function MeetingSheet({ meeting, onClose }: MeetingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { records, device } = useRuntime();
  const schedule = useSchedule();
  const [formMode, setFormMode] = useState<'move' | 'add' | null>(null);

  async function saveSlot(slot: MeetingSlot): Promise<void> {
    const { termId, changes } = schedule;
    const extraMeeting =
      formMode === 'add'
        ? createAddedMeeting(meeting, slot, device.clock.getNow())
        : createMovedMeeting(changes, meeting, slot);
    const previous = changes.extraMeetings.find(({ id }) => id === extraMeeting.id);
    await saveExtraMeeting(records, termId, extraMeeting);
    showToast({
      message: t(formMode === 'add' ? 'schedule.meeting.added' : 'schedule.meeting.moved', {
        date: formatDate(slot.date),
      }),
      undo: () =>
        previous
          ? saveExtraMeeting(records, termId, previous)
          : removeExtraMeeting(records, termId, extraMeeting.id),
    });
  }

  return (
    <Sheet
      title={formMode ? t(`schedule.meeting.${formMode}`) : formatCourseName(meeting.course)}
      hasUnsavedInput={formMode !== null}
      onClose={onClose}
    >
      {closeSheet =>
        formMode ? (
          <MeetingSlotForm
            schedule={schedule}
            meeting={meeting}
            onSubmit={slot => saveSlot(slot).then(closeSheet)}
          />
        ) : (
          <>
            <MeetingDetails schedule={schedule} meeting={meeting} />
            <MeetingActions
              schedule={schedule}
              meeting={meeting}
              onOpenForm={setFormMode}
              onDone={closeSheet}
            />
          </>
        )
      }
    </Sheet>
  );
}
