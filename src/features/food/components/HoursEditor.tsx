import type { OpeningPeriod } from '@nextbell/contract/campus/food';
import type { ReactNode } from 'react';
import { setMembership } from '@/shared/collections';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Chip } from '@/shared/design-system/Chip';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { FieldError } from '@/shared/design-system/TextField';
import { formatWeekday } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatPeriodTimes, WEEKDAYS } from '../model/format';

/** Two periods for each weekday. */
const MAX_PERIOD_COUNT = 14;
const NEW_PERIOD: OpeningPeriod = { weekdays: WEEKDAYS, opensAt: '11:00', closesAt: '21:00' };

interface PeriodEditorProps {
  period: OpeningPeriod;
  onChange: (period: OpeningPeriod) => void;
  onRemove: () => void;
}

function PeriodEditor({ period, onChange, onRemove }: PeriodEditorProps): ReactNode {
  const { t } = useTranslation();
  const { weekdays } = period;
  return (
    <RowGroup>
      <ListRow
        icon="time-outline"
        title={formatPeriodTimes(period)}
        accessory={
          <IconButton icon="trash-outline" label={t('food.hours.remove')} onPress={onRemove} />
        }
      />
      <Column style={{ paddingHorizontal: 16, paddingVertical: 8 }}>
        <Row wraps gap={6} style={{ rowGap: 0 }}>
          {WEEKDAYS.map(weekday => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday)}
              isSelected={weekdays.includes(weekday)}
              onPress={() =>
                onChange({
                  ...period,
                  weekdays: setMembership(weekdays, weekday, !weekdays.includes(weekday)),
                })
              }
            />
          ))}
        </Row>
        {weekdays.length === 0 && <FieldError message={t('food.hours.noDays')} />}
      </Column>
      <DateTimeRow
        mode="time"
        label={t('food.hours.opens')}
        value={period.opensAt}
        onChange={opensAt => onChange({ ...period, opensAt })}
      />
      <DateTimeRow
        mode="time"
        label={t('food.hours.closes')}
        value={period.closesAt}
        onChange={closesAt => onChange({ ...period, closesAt })}
      />
    </RowGroup>
  );
}

interface HoursEditorProps {
  hours: OpeningPeriod[];
  onChange: (hours: OpeningPeriod[]) => void;
}

export function HoursEditor({ hours, onChange }: HoursEditorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('food.hours.title')}>
      {hours.map((period, index) => (
        <PeriodEditor
          key={index}
          period={period}
          onChange={newPeriod =>
            onChange(hours.map((other, otherIndex) => (otherIndex === index ? newPeriod : other)))
          }
          onRemove={() => onChange(hours.filter((_, otherIndex) => otherIndex !== index))}
        />
      ))}
      {hours.length < MAX_PERIOD_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('food.hours.add')}
          onPress={() => onChange([...hours, NEW_PERIOD])}
        />
      )}
    </Section>
  );
}
