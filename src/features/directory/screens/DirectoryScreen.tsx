import { CAMPUS_IDS } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { sortBy } from '@/shared/collections';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { SearchField } from '@/shared/design-system/SearchField';
import { Section } from '@/shared/design-system/Section';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { formatCampusName } from '@/shared/schedule/format';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { filterByQuery } from '@/shared/search';
import { OfficeRow } from '../components/OfficeRow';
import { PhoneRow } from '../components/PhoneRow';
import { getOfficeSearchFields } from '../model/offices';

export function DirectoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const firstCampusId = useCampusChoice(schedule).value;
  const [query, setQuery] = useState('');
  const { places } = schedule.campusData;
  const offices = filterByQuery(places.offices, query, getOfficeSearchFields);
  const campusIds = sortBy(CAMPUS_IDS, id => Number(id !== firstCampusId)).filter(
    id => offices.length === 0 || offices.some(office => office.campusId === id),
  );

  return (
    <Screen title={t('directory.title')}>
      <SearchField label={t('directory.search')} onChange={setQuery} />
      <RowGroup>
        <ListRow
          icon="medkit-outline"
          tone="red"
          title={t('directory.emergency.title')}
          subtitle={t('directory.emergency.summary')}
          onPress={() => navigate('emergency')}
        />
      </RowGroup>
      {offices.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('directory.noMatch')}
          message={t('directory.noMatchHint')}
        />
      )}
      <Deferred>
        {campusIds.map(id => (
          <Section key={id} title={formatCampusName(schedule.campusData, id)}>
            <RowGroup>
              {offices
                .filter(office => office.campusId === id)
                .map(office => (
                  <OfficeRow key={office.id} office={office} />
                ))}
              <PhoneRow
                title={t('directory.switchboard', {
                  campus: formatCampusName(schedule.campusData, id),
                })}
                phoneNumber={places.switchboards[id]}
              />
            </RowGroup>
          </Section>
        ))}
      </Deferred>
    </Screen>
  );
}
