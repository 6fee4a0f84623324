import { CAMPUS_IDS, type CampusId } from '@nextbell/contract';
import { EVENT_CATEGORIES, type CampusEvent } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/shared/design-system/Chip';
import { Column, Row } from '@/shared/design-system/Layout';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

export interface EventFilter {
  category: CampusEvent['category'] | 'all' | 'followed';
  campusId: CampusId | null;
  hidesClashes: boolean;
}

interface EventFilterBarProps {
  events: CampusEvent[];
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}

export function EventFilterBar({ events, filter, onChange }: EventFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { campuses } = useRuntime().campusData;
  const categories = EVENT_CATEGORIES.filter(category =>
    events.some(event => event.category === category),
  );
  return (
    <Column>
      <ChipGroup<EventFilter['category']>
        label={t('events.categoryLabel')}
        options={[
          { value: 'all', label: t('common.all') },
          { value: 'followed', label: t('events.following') },
          ...categories.map(value => ({ value, label: t(`events.category.${value}`) })),
        ]}
        value={filter.category}
        onChange={category => onChange({ ...filter, category })}
      />
      <Row wraps style={{ rowGap: 0 }}>
        <Chip
          role="checkbox"
          icon="calendar-clear-outline"
          label={t('events.noClash')}
          isSelected={filter.hidesClashes}
          onPress={() => onChange({ ...filter, hidesClashes: !filter.hidesClashes })}
        />
        {CAMPUS_IDS.map(campusId => (
          <Chip
            key={campusId}
            role="checkbox"

            label={localizeText(campuses[campusId].name)}
            isSelected={filter.campusId === campusId}
            onPress={() =>
              onChange({ ...filter, campusId: filter.campusId === campusId ? null : campusId })
            }
          />
        ))}
      </Row>
    </Column>
  );
}
