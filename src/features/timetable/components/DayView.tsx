import { MINUTE_MS, toClockTime, toSchoolDate, type Instant } from '@nextbell/contract';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Icon } from '@/shared/design-system/Icon';
import { Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { formatDuration } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/runtime/useNow';
import type { Schedule } from '@/shared/schedule/types';
import type { DayPlan, DayPlanItem } from '../model/dayPlan';
import { DayItemCard } from './DayItemCard';

/** A shorter gap is an ordinary break between periods. */
const MIN_FREE_TIME_MS = 30 * MINUTE_MS;

function NowRow({ now }: { now: Instant }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = toClockTime(now);
  return (
    <Row accessible role="img" aria-label={t('timetable.nowAt', { time })} gap={10}>
      <Text variant="label" color="red" isTabular style={styles.nowTime}>
        {time}
      </Text>
      <View style={styles.nowLine} />
    </Row>
  );
}

function FreeTimeRow({ durationMs }: { durationMs: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={6} style={styles.freeTime}>
      <Icon name="cafe-outline" size={15} color="quiet" />
      <Text variant="caption" color="quiet">
        {t('timetable.freeTime', { duration: formatDuration(durationMs) })}
      </Text>
    </Row>
  );
}

interface DayViewProps {
  schedule: Schedule;
  plan: DayPlan;
  onOpenItem: (item: DayPlanItem) => void;
}

export function DayView({ schedule, plan: { date, items }, onOpenItem }: DayViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  if (items.length === 0) {
    return (
      <EmptyState
        icon="cafe-outline"
        title={t('timetable.emptyDay')}
        message={t('timetable.emptyDayMessage')}
      />
    );
  }

  const startedCount = items.filter(({ meeting }) => meeting.start <= now).length;
  const isBetweenClasses = items.slice(0, startedCount).every(({ meeting }) => meeting.end <= now);
  const nowRowIndex = date === toSchoolDate(now) && isBetweenClasses ? startedCount : null;

  return (
    <Card style={styles.card}>
      {items.map((item, index) => {
        const earlierEnds = items.slice(0, index).map(({ meeting }) => meeting.end);
        const freeTimeMs = index > 0 ? item.meeting.start - Math.max(...earlierEnds) : 0;
        return (
          <Fragment key={item.meeting.id}>
            {freeTimeMs >= MIN_FREE_TIME_MS && <FreeTimeRow durationMs={freeTimeMs} />}
            {index === nowRowIndex && <NowRow now={now} />}
            <DayItemCard
              schedule={schedule}
              item={item}
              now={now}
              onPress={() => onOpenItem(item)}
            />
          </Fragment>
        );
      })}
      {nowRowIndex === items.length && <NowRow now={now} />}
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: { padding: 12, gap: 8 },
  nowTime: { minWidth: 42 },
  nowLine: { flex: 1, height: 2, borderRadius: 1, backgroundColor: tones.red.ink },
  freeTime: { paddingLeft: 62, paddingVertical: 4 },
}));
