import type { SchoolDate } from '@nextbell/contract';
import { memo, useState, type ReactNode } from 'react';
import {
  academicCalendarQuery,
  MeetingSheet,
  TimetableStatus,
  useSchedule,
} from '@/features/schedule';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { getCurrentTermId } from '@/shared/schedule/calendar';
import { firstWeekdayRecord } from '@/shared/schedule/firstWeekday';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import { useRecord } from '@/shared/storage/useRecord';
import { CourseSections } from '../components/CourseSections';
import { DatedTimetable } from '../components/DatedTimetable';
import { TimetableHeader } from '../components/TimetableHeader';
import { UndatedTimetable } from '../components/UndatedTimetable';
import { useSelection } from '../data/useSelection';
import { useTrialSchedule } from '../data/useTrialSchedule';
import { VIEW_MODES, viewSettingsRecord, type ViewMode } from '../data/viewSettings';
import type { DayPlanItem } from '../model/dayPlan';
import { getPage } from '../model/paging';

const RefreshStatus = memo(function RefreshStatus({ schedule }: { schedule: Schedule }): ReactNode {
  // A failure is not reported here, because the saved or bundled dates still apply.
  useCachedQuery(academicCalendarQuery);
  return <TimetableStatus schedule={schedule} />;
});

const ModeSegments = memo(function ModeSegments({ mode }: { mode: ViewMode }): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  return (
    <Segments
      label={t('timetable.view')}
      options={VIEW_MODES.map(value => ({ value, label: t(`timetable.mode.${value}`) }))}
      value={mode}
      onChange={value => runAction(records.patch(viewSettingsRecord, { mode: value }))}
    />
  );
});

function TimetableContent(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { records } = useRuntime();
  const today = useToday();
  const firstWeekday = useRecord(firstWeekdayRecord);
  const { mode, showsTrialCourses } = useRecord(viewSettingsRecord);
  const [selection, setSelection] = useSelection();
  const [ownMeeting, setOwnMeeting] = useState<Meeting | null>(null);
  const schedule = useSchedule(selection.termId);
  const termTrialSchedule = useTrialSchedule(schedule);

  const { term, termId, courses, ownEntries } = schedule;
  const trialSchedule = showsTrialCourses ? termTrialSchedule : null;
  const isEmpty = courses.length + ownEntries.length + (trialSchedule?.courses.length ?? 0) === 0;
  const isCurrentTerm = termId === getCurrentTermId(schedule.campusData, today);
  const page =
    term &&
    getPage({
      term,
      today: isCurrentTerm ? today : null,
      selectedDate: selection.date,
      mode,
      firstWeekday,
    });

  function selectDate(date: SchoolDate): void {
    setSelection({ ...selection, date });
  }

  function openTrial(): void {
    navigate('trial');
  }

  function openItem({ meeting, isTrial }: DayPlanItem): void {
    if (isTrial) openTrial();
    else if (meeting.course.isOwnEntry) setOwnMeeting(meeting);
    else navigate('course', { id: meeting.course.id, date: meeting.date });
  }

  return (
    <>
      <TimetableHeader
        schedule={schedule}
        weekNumber={page?.weekNumber ?? null}
        onSelect={setSelection}
      />
      <Deferred>
        <RefreshStatus schedule={schedule} />
      </Deferred>
      {isEmpty && schedule.hasTimetable && (
        <EmptyState
          icon="calendar-clear-outline"
          title={t('timetable.emptyTerm')}
          message={t('timetable.emptyTermMessage', { term: termId })}
        />
      )}
      {!isEmpty && term && page && (
        <>
          <ModeSegments mode={mode} />
          <DatedTimetable
            schedule={schedule}
            trialSchedule={trialSchedule}
            term={term}
            page={page}
            mode={mode}
            today={today}
            firstWeekday={firstWeekday}
            onSelectDate={selectDate}
            onOpenItem={openItem}
            onOpenDay={date => {
              selectDate(date);
              runAction(records.patch(viewSettingsRecord, { mode: 'day' }));
            }}
            onToday={() => setSelection({})}
          />
        </>
      )}
      {!isEmpty && !term && (
        <UndatedTimetable
          schedule={schedule}
          trialSchedule={trialSchedule}
          firstWeekday={firstWeekday}
          onOpenTrial={openTrial}
        />
      )}
      <Deferred>
        {(schedule.hasTimetable || !isEmpty) && <CourseSections schedule={schedule} />}
      </Deferred>
      {ownMeeting && <MeetingSheet meeting={ownMeeting} onClose={() => setOwnMeeting(null)} />}
    </>
  );
}

// The state lives below `Screen`, so that changing week does not render the frame again.
export function TimetableScreen(): ReactNode {
  return (
    <Screen isRefreshable>
      <TimetableContent />
    </Screen>
  );
}
