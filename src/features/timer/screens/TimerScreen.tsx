import { HOUR_MS } from '@nextbell/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { Screen } from '@/shared/design-system/Screen';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useClockSelector } from '@/shared/runtime/useNow';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { ActiveTimer } from '../components/ActiveTimer';
import { StudyStatistics } from '../components/StudyStatistics';
import type { SubjectChoice } from '../components/SubjectSheet';
import { TimerSetup } from '../components/TimerSetup';
import { timerRecord } from '../data/records';
import { stopTimer } from '../data/timerActions';
import { getTimerStatus } from '../model/timer';

/** How long a finished timer offers its break or next round. */
const FINISHED_TIMEOUT_MS = HOUR_MS;

export function TimerScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { courseId, taskId } = useDestinationParams();
  const [choice, setChoice] = useState<SubjectChoice>({ courseId, taskId });
  const entry = useRecordEntry(timerRecord);
  const timer = entry?.value ?? null;
  const isExpired = useClockSelector(
    now => timer !== null && getTimerStatus(timer, now - FINISHED_TIMEOUT_MS) === 'finished',
  );

  useEffect(() => {
    if (isExpired) runAction(stopTimer(runtime));
  }, [isExpired, runtime]);

  return (
    <Screen title={t('timer.title')}>
      {timer && !isExpired ? (
        <ActiveTimer timer={timer} />
      ) : (
        entry && <TimerSetup choice={choice} onChoiceChange={setChoice} />
      )}
      <Deferred>
        <StudyStatistics />
      </Deferred>
    </Screen>
  );
}
