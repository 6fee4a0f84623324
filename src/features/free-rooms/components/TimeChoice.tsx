import { toClockTime, toInstant, toSchoolDate, type Instant } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Chip } from '@/shared/design-system/Chip';
import { Row } from '@/shared/design-system/Layout';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

interface TimeChoiceProps {
  instant: Instant;
  isNow: boolean;
  /** Null follows the clock. */
  onChange: (instant: Instant | null) => void;
}

export function TimeChoice({ instant, isNow, onChange }: TimeChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useRuntime().device;
  const date = toSchoolDate(instant);
  const time = toClockTime(instant);
  return (
    <Row wraps>
      <Chip
        role="checkbox"
        label={t('lookups.freeRooms.now')}
        isSelected={isNow}
        onPress={() => onChange(null)}
      />
      <DateTimePicker
        mode="date"
        label={t('lookups.freeRooms.date')}
        value={date}
        displayValue={formatDate(date)}
        onChange={selectedDate => onChange(toInstant(selectedDate, time))}
      />
      <DateTimePicker
        mode="time"
        label={t('lookups.freeRooms.time')}
        value={time}
        displayValue={time}
        onChange={selectedTime => onChange(toInstant(date, selectedTime))}
      />
    </Row>
  );
}
