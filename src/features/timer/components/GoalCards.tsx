import { toDayInterval, type SchoolDate } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { ChoiceSheet } from '@/shared/design-system/ChoiceSheet';
import { Row } from '@/shared/design-system/Layout';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { StatCard } from '@/shared/design-system/StatCard';
import { runAction } from '@/shared/design-system/toast';
import { formatMinutes } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { timerSettingsRecord } from '../data/records';
import type { StudySession } from '../model/history';
import { getStreak, sumMinutes } from '../model/statistics';

const GOAL_MINUTE_OPTIONS = [15, 30, 60, 90, 120, 180, 240, 360, 480];

interface GoalCardsProps {
  sessions: StudySession[];
  today: SchoolDate;
}

export function GoalCards({ sessions, today }: GoalCardsProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const { goalMinutes } = useRecord(timerSettingsRecord);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const minutes = sumMinutes(sessions, toDayInterval(today));
  const { currentDays, longestDays } = getStreak(sessions, today);
  const isGoalReached = minutes >= goalMinutes;

  return (
    <Row wraps gap={12} align="stretch">
      <StatCard
        value={String(minutes)}
        unit={t('timer.minuteUnit')}
        color={isGoalReached ? 'accent' : 'main'}
        title={isGoalReached ? t('timer.goalReached') : t('format.today')}
        caption={t('timer.goalCaption', { duration: formatMinutes(goalMinutes) })}
        onPress={() => setIsSheetOpen(true)}
      >
        <ProgressBar label={t('timer.goal')} fraction={minutes / goalMinutes} />
      </StatCard>
      <StatCard
        value={String(currentDays)}
        unit={t('timer.dayUnit', { count: currentDays })}
        color={currentDays > 0 ? 'orange' : 'main'}
        title={t('timer.streak')}
        caption={
          longestDays > 0 ? t('timer.longestStreak', { count: longestDays }) : t('timer.noStreak')
        }
      />
      {isSheetOpen && (
        <ChoiceSheet
          label={t('timer.goal')}
          options={GOAL_MINUTE_OPTIONS.map(value => ({ value, label: formatMinutes(value) }))}
          value={goalMinutes}
          onChange={value => runAction(records.patch(timerSettingsRecord, { goalMinutes: value }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
