import type { ReactNode } from 'react';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { runAction } from '@/shared/design-system/toast';
import { formatWeekday } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { firstWeekdayRecord } from '@/shared/schedule/firstWeekday';
import { useRecord } from '@/shared/storage/useRecord';

/** Monday, Saturday and Sunday. */
const FIRST_WEEKDAYS = [1, 6, 7];

export function FirstWeekdayRow(): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  return (
    <ChoiceRow
      icon="today-outline"
      tone="blue"
      label={t('timetable.firstWeekday')}
      options={FIRST_WEEKDAYS.map(value => ({ value, label: formatWeekday(value) }))}
      value={useRecord(firstWeekdayRecord)}
      onChange={weekday => runAction(records.update(firstWeekdayRecord, () => weekday))}
    />
  );
}
