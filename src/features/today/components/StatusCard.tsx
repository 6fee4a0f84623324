import { toSchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/runtime/useNow';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import { getDayStatus } from '../model/dayStatus';
import { ClassCard } from './ClassCard';
import { IdleCard } from './IdleCard';

export interface TodayCardProps {
  schedule: Schedule;
  onOpenMeeting: (meeting: Meeting) => void;
}

/** The large card at the top of Today. */
export function StatusCard(props: TodayCardProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const status = getDayStatus(props.schedule, now);
  return (
    <View role="region" aria-label={t('today.card.label')}>
      {'meeting' in status ? (
        <ClassCard {...props} status={status} now={now} />
      ) : (
        <IdleCard {...props} status={status} today={toSchoolDate(now)} />
      )}
    </View>
  );
}
