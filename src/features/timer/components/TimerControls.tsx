import { MINUTE_MS } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { Column } from '@/shared/design-system/Layout';
import { runAction, showToast } from '@/shared/design-system/toast';
import { formatDuration, formatMinutes } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { timerRecord, timerSettingsRecord } from '../data/records';
import { startTimer, stopTimer, updateTimer } from '../data/timerActions';
import { pauseTimer, planBreak, resumeTimer, type Timer, type TimerStatus } from '../model/timer';

interface TimerControlsProps {
  timer: Timer;
  status: TimerStatus;
}

function PrimaryControl({ timer, status }: TimerControlsProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { focusMinutes } = useRecord(timerSettingsRecord);

  if (timer.mode === 'break') {
    const round = timer.round + 1;
    const targetMs = focusMinutes * MINUTE_MS;
    return (
      <Button
        icon="play"
        label={t('timer.startRound', { round })}
        onPress={() =>
          runAction(
            startTimer(runtime, { mode: 'pomodoro', subject: timer.subject, round, targetMs }),
          )
        }
      />
    );
  }
  if (status === 'finished') {
    if (timer.mode === 'stopwatch') return null;
    const breakPlan = planBreak(timer);
    return (
      <Button
        icon="cafe-outline"
        label={t('timer.startBreak', { duration: formatDuration(breakPlan.targetMs) })}
        onPress={() => runAction(startTimer(runtime, breakPlan))}
      />
    );
  }
  const isPaused = status === 'paused';
  return (
    <Button
      icon={isPaused ? 'play' : 'pause'}
      label={isPaused ? t('timer.resume') : t('timer.pause')}
      onPress={() => runAction(updateTimer(runtime, isPaused ? resumeTimer : pauseTimer))}
    />
  );
}

export function TimerControls({ timer, status }: TimerControlsProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isStudying = timer.mode !== 'break' && status !== 'finished';

  async function stopAndReport(): Promise<void> {
    const session = await stopTimer(runtime);
    if (!isStudying) return;
    showToast({
      message: session
        ? t('timer.saved', { duration: formatMinutes(Math.floor(session.seconds / 60)) })
        : t('timer.tooShort'),
      undo: () => runtime.records.update(timerRecord, current => current ?? timer),
    });
  }

  return (
    <Column gap={8}>
      <PrimaryControl timer={timer} status={status} />
      <Button
        variant="secondary"
        icon={isStudying ? 'stop' : 'checkmark'}
        label={isStudying ? t('timer.stop') : t('common.done')}
        onPress={() => runAction(stopAndReport())}
      />
    </Column>
  );
}
