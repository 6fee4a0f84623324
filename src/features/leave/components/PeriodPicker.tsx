import { listDates, toClockTime } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { formatPeriods } from '@/features/attendance';
import { setMembership } from '@/shared/collections';
import { Banner } from '@/shared/design-system/Banner';
import { Card } from '@/shared/design-system/Card';
import { Chip } from '@/shared/design-system/Chip';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import { listLeaveClasses } from '../model/classPeriods';
import {
  isRangeTooLong,
  MAX_LEAVE_DAYS,
  setDay,
  type LeaveDay,
  type LeaveDraft,
} from '../model/draft';

interface DayPeriodsProps {
  schedule: Schedule;
  day: LeaveDay;
  onChange: (day: LeaveDay) => void;
}

function DayPeriods({ schedule, day: { date, periods }, onChange }: DayPeriodsProps): ReactNode {
  const { t } = useTranslation();
  const classes = listLeaveClasses(schedule, date);
  const classPeriods = classes.flatMap(item => item.periods.map(({ period }) => period));
  // An absence can lie in a class that the student has hidden, moved or cancelled.
  const [initialPeriods] = useState(periods);
  const unlistedPeriods = initialPeriods.filter(period => !classPeriods.includes(period));

  function renderChip(period: number, time?: string): ReactNode {
    const isSelected = periods.includes(period);
    return (
      <Chip
        key={period}
        role="checkbox"
        icon={isSelected ? 'checkmark' : 'add'}
        label={joinDetails(String(period), time)}
        accessibilityLabel={joinDetails(formatDate(date), formatPeriods([period]), time)}
        isSelected={isSelected}
        onPress={() => onChange({ date, periods: setMembership(periods, period, !isSelected) })}
      />
    );
  }

  return (
    <Card>
      <Text variant="label" color="quiet">
        {formatDate(date)}
      </Text>
      {classes.map(leaveClass => (
        <Column key={leaveClass.meeting.id} gap={2}>
          <Text variant="strong">{formatCourseName(leaveClass.meeting.course)}</Text>
          <Row wraps gap={6}>
            {leaveClass.periods.map(({ period, start }) => renderChip(period, toClockTime(start)))}
          </Row>
        </Column>
      ))}
      {unlistedPeriods.length > 0 && (
        <Column gap={2}>
          <Text variant="strong">{t('attendance.noClass')}</Text>
          <Row wraps gap={6}>
            {unlistedPeriods.map(period => renderChip(period))}
          </Row>
        </Column>
      )}
    </Card>
  );
}

interface PeriodPickerProps {
  schedule: Schedule;
  draft: LeaveDraft;
  onChange: (days: LeaveDay[]) => void;
}

export function PeriodPicker({ schedule, draft, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  if (isRangeTooLong(draft))
    return <Banner tone="red" title={t('leave.form.rangeTooLong', { max: MAX_LEAVE_DAYS })} />;

  const days = listDates(draft)
    .map(date => draft.days.find(day => day.date === date) ?? { date, periods: [] })
    .filter(
      ({ date, periods }) => periods.length > 0 || listLeaveClasses(schedule, date).length > 0,
    );
  if (days.length === 0)
    return <Banner icon="calendar-outline" title={t('leave.form.noClasses')} />;

  return days.map(day => (
    <DayPeriods
      key={day.date}
      schedule={schedule}
      day={day}
      onChange={changedDay => onChange(setDay(draft.days, changedDay))}
    />
  ));
}
