import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { ListRow } from '@/shared/design-system/ListRow';
import { Text } from '@/shared/design-system/Text';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCampusName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import { searchEntries } from '../model/entries';
import { formatTargetLocation, type MapTarget } from '../model/target';

const MAX_RESULT_COUNT = 20;
const ENTRY_STYLES = {
  building: { icon: 'business-outline', tone: 'green' },
  room: { icon: 'easel-outline', tone: 'purple' },
  office: { icon: 'briefcase-outline', tone: 'teal' },
} as const;

interface SearchResultsProps {
  schedule: Schedule;
  query: string;
  onSelectTarget: (target: MapTarget) => void;
}

export function SearchResults({ schedule, query, onSelectTarget }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const entries = searchEntries(schedule, query);
  if (entries.length === 0)
    return (
      <EmptyState icon="search-outline" title={t('map.noMatch')} message={t('map.noMatchHint')} />
    );
  return (
    <>
      <RowGroup>
        {entries.slice(0, MAX_RESULT_COUNT).map(({ id, kind, name, target }) => (
          <ListRow
            key={id}
            {...ENTRY_STYLES[kind]}
            title={localizeText(name)}
            subtitle={joinDetails(
              formatCampusName(schedule.campusData, target.campusId),
              kind !== 'building' && formatTargetLocation(target),
            )}
            onPress={() => onSelectTarget(target)}
          />
        ))}
      </RowGroup>
      {entries.length > MAX_RESULT_COUNT && (
        <Text variant="caption" color="quiet" align="center">
          {t('map.moreResults')}
        </Text>
      )}
    </>
  );
}
