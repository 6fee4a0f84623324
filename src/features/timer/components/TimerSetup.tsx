import { MINUTE_MS, toClockTime } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { useOpenTasks } from '@/features/tasks';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Segments } from '@/shared/design-system/Segments';
import { runAction } from '@/shared/design-system/toast';
import { formatMinutes } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { useRecord } from '@/shared/storage/useRecord';
import { timerSettingsRecord } from '../data/records';
import { startTimer } from '../data/timerActions';
import { formatSubject } from '../model/presentation';
import { STOPWATCH_LIMIT_MS, studyModeSchema, type StudySubject } from '../model/timer';
import { SubjectSheet, type SubjectChoice } from './SubjectSheet';
import { TimerDial } from './TimerDial';

const FOCUS_MINUTE_OPTIONS = [10, 15, 20, 25, 30, 45, 50, 60, 90];

interface TimerSetupProps {
  choice: SubjectChoice;
  onChoiceChange: (choice: SubjectChoice) => void;
}

export function TimerSetup({ choice, onChoiceChange }: TimerSetupProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const now = useNow();
  const { courses } = useSchedule();
  const tasks = useOpenTasks();
  const { mode, focusMinutes } = useRecord(timerSettingsRecord);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const task = tasks.find(({ id }) => id === choice.taskId);
  const course = courses.find(({ id }) => id === (task ? task.courseId : choice.courseId));
  const subject: StudySubject = {
    course: course ? { id: course.id, name: course.name, nameEn: course.nameEn } : null,
    task: task ? { id: task.id, title: task.title } : null,
  };
  const isPomodoro = mode === 'pomodoro';
  const targetMs = isPomodoro ? focusMinutes * MINUTE_MS : STOPWATCH_LIMIT_MS;

  return (
    <Column gap={16}>
      <Segments
        label={t('timer.mode')}
        options={studyModeSchema.options.map(value => ({
          value,
          label: t(`timer.modes.${value}`),
        }))}
        value={mode}
        onChange={value => runAction(runtime.records.patch(timerSettingsRecord, { mode: value }))}
      />
      <TimerDial
        seconds={isPomodoro ? focusMinutes * 60 : 0}
        fraction={isPomodoro ? 1 : 0}
        tone={course?.tone}
        heading={t('timer.ready')}
        caption={
          isPomodoro
            ? t('timer.endsAt', { time: toClockTime(now + targetMs) })
            : t('timer.countsUp')
        }
      />
      <Deferred>
        {() => (
          <>
            <RowGroup>
              <ListRow
                icon={task ? 'checkbox-outline' : 'book-outline'}
                tone={course?.tone}
                title={t('timer.subject')}
                value={formatSubject(subject)}
                onPress={() => setIsSheetOpen(true)}
              />
              {isPomodoro && (
                <ChoiceRow
                  icon="hourglass-outline"
                  tone="orange"
                  label={t('timer.length')}
                  options={FOCUS_MINUTE_OPTIONS.map(value => ({
                    value,
                    label: formatMinutes(value),
                  }))}
                  value={focusMinutes}
                  onChange={value =>
                    runAction(runtime.records.patch(timerSettingsRecord, { focusMinutes: value }))
                  }
                />
              )}
            </RowGroup>
            <Button
              icon="play"
              label={t('timer.start')}
              onPress={() => runAction(startTimer(runtime, { mode, subject, round: 1, targetMs }))}
            />
          </>
        )}
      </Deferred>
      {isSheetOpen && (
        <SubjectSheet
          courses={courses}
          tasks={tasks}
          value={task ? { taskId: task.id } : { courseId: course?.id }}
          onChange={onChoiceChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
