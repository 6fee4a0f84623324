import { HOUR_MS, toClockTime } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useTimerClock } from '../data/useTimerClock';
import { formatSubject } from '../model/presentation';
import { getElapsedMs, getEndTime, getTimerStatus, type Timer } from '../model/timer';
import { NotificationWarning } from './NotificationWarning';
import { TimerControls } from './TimerControls';
import { TimerDial } from './TimerDial';

const SECOND_MS = 1000;

export function ActiveTimer({ timer }: { timer: Timer }): ReactNode {
  const { t } = useTranslation();
  const { courses } = useSchedule();
  const now = useTimerClock(timer, SECOND_MS);
  const { mode, subject, round, targetMs } = timer;
  const status = getTimerStatus(timer, now);
  const courseTone = courses.find(({ id }) => id === subject.course?.id)?.tone;

  function getReading(): { seconds: number; fraction: number } {
    const elapsedMs = getElapsedMs(timer, now);
    if (mode === 'stopwatch') {
      return { seconds: Math.floor(elapsedMs / SECOND_MS), fraction: (elapsedMs / HOUR_MS) % 1 };
    }
    const remainingMs = targetMs - elapsedMs;
    return { seconds: Math.ceil(remainingMs / SECOND_MS), fraction: remainingMs / targetMs };
  }

  function getHeading(): string {
    if (status === 'finished') return t(`timer.finished.${mode}`);
    return mode === 'pomodoro' ? t('timer.round', { round }) : t(`timer.modes.${mode}`);
  }

  function getCaption(): string {
    const endTime = getEndTime(timer);
    if (endTime === null) return t('timer.paused');
    const time = toClockTime(endTime);
    if (status === 'finished') return t('timer.endedAt', { time });
    return mode === 'stopwatch' ? t('timer.running') : t('timer.endsAt', { time });
  }

  return (
    <Column gap={16}>
      <Text variant="title" align="center" numberOfLines={3}>
        {formatSubject(subject)}
      </Text>
      <TimerDial
        {...getReading()}
        tone={mode === 'break' ? 'teal' : courseTone}
        heading={getHeading()}
        caption={getCaption()}
      />
      <TimerControls timer={timer} status={status} />
      {mode !== 'stopwatch' && status !== 'finished' && <NotificationWarning />}
    </Column>
  );
}
