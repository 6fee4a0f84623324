import { CAMPUS_IDS } from '@nextbell/contract';
import { memo, type ReactNode } from 'react';
import { Chip, ChipRow } from '@/shared/design-system/Chip';
import { ChoiceChip } from '@/shared/design-system/ChoiceChip';
import { listWeekdays } from '@/shared/design-system/weekGridLayout';
import { formatWeekday, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCampusName } from '@/shared/schedule/format';
import { getBellTimes } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import type { OfferingFilters } from '../model/searchOfferings';

const CATEGORIES = ['required', 'elective', 'genEd'] as const;

interface FilterChipsProps {
  schedule: Schedule;
  filters: OfferingFilters;
  onChange: (filters: OfferingFilters) => void;
}

export const FilterChips = memo(function FilterChips({
  schedule,
  filters,
  onChange,
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label={t('offerings.filter.fits')}
        isSelected={filters.fitsFreePeriods}
        onPress={() => onChange({ ...filters, fitsFreePeriods: !filters.fitsFreePeriods })}
      />
      <ChoiceChip
        label={t('offerings.filter.category')}
        options={CATEGORIES.map(value => ({ value, label: t(`offerings.category.${value}`) }))}
        value={filters.category}
        onChange={category => onChange({ ...filters, category })}
      />
      <ChoiceChip
        label={t('common.campus')}
        options={CAMPUS_IDS.map(value => ({
          value,
          label: formatCampusName(schedule.campusData, value),
        }))}
        value={filters.campusId}
        onChange={campusId => onChange({ ...filters, campusId })}
      />
      <ChoiceChip
        label={t('offerings.filter.day')}
        options={listWeekdays(1).map(value => ({ value, label: formatWeekday(value) }))}
        value={filters.weekday}
        onChange={weekday => onChange({ ...filters, weekday })}
      />
      <ChoiceChip
        label={t('offerings.filter.period')}
        options={getBellTimes(schedule, schedule.homeCampusId).map(([startTime], index) => ({
          value: index + 1,
          label: joinDetails(t('schedule.period', { start: index + 1 }), startTime),
        }))}
        value={filters.period}
        onChange={period => onChange({ ...filters, period })}
      />
    </ChipRow>
  );
});
