import { useState, type ReactNode } from 'react';
import { Sheet } from '@/shared/design-system/Sheet';
import { showToast } from '@/shared/design-system/toast';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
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
import { MeetingLinks } from './MeetingLinks';
import { MeetingSlotForm } from './MeetingSlotForm';
import { OwnEntryForm } from './OwnEntryForm';

const FORM_TITLE_KEYS = {
  move: 'schedule.meeting.move',
  add: 'schedule.meeting.add',
  editEntry: 'schedule.ownEntry.edit',
} as const;

interface MeetingSheetProps {
  meeting: Meeting;
  /** Set by the course's own screen, which needs no link to itself. */
  hidesLinks?: boolean;
  onClose: () => void;
}

export function MeetingSheet({ meeting, hidesLinks, onClose }: MeetingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { records, device } = useRuntime();
  const schedule = useSchedule(meeting.course.termId);
  const [formMode, setFormMode] = useState<keyof typeof FORM_TITLE_KEYS | null>(null);
  const [isDirty, setIsDirty] = useState(false);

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

  function renderContent(closeSheet: () => void): ReactNode {
    const { id, termId, isOwnEntry } = meeting.course;
    if (formMode === 'editEntry') {
      return (
        <OwnEntryForm termId={termId} entryId={id} onDirtyChange={setIsDirty} onDone={closeSheet} />
      );
    }
    if (formMode) {
      const submitSlot = (slot: MeetingSlot): Promise<void> => saveSlot(slot).then(closeSheet);
      return (
        <MeetingSlotForm
          schedule={schedule}
          meeting={meeting}
          onDirtyChange={setIsDirty}
          onSubmit={submitSlot}
        />
      );
    }
    return (
      <>
        <MeetingDetails schedule={schedule} meeting={meeting} />
        {!hidesLinks && !isOwnEntry && <MeetingLinks meeting={meeting} onLeave={closeSheet} />}
        <MeetingActions
          schedule={schedule}
          meeting={meeting}
          onOpenForm={setFormMode}
          onDone={closeSheet}
        />
      </>
    );
  }

  return (
    <Sheet
      title={formMode ? t(FORM_TITLE_KEYS[formMode]) : formatCourseName(meeting.course)}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      {renderContent}
    </Sheet>
  );
}
