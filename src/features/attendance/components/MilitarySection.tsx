import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { TranslatedRow } from '@/shared/translation/TranslatedRow';
import { militaryServiceQuery } from '../data/queries';
import { SkippedRowsBanner } from './SkippedRowsBanner';

export function MilitarySection(): ReactNode {
  const { t } = useTranslation();
  const result = useCachedQuery(militaryServiceQuery);
  return (
    <Section title={t('attendance.military')}>
      <SkippedRowsBanner count={result.data?.skippedRowCount ?? 0} />
      <QueryState result={result} skeleton={<SkeletonRows rowCount={1} />}>
        {({ items }) => (
          <RowGroup>
            {items.length === 0 && (
              <ListRow
                icon="shield-outline"
                tone="neutral"
                title={t('attendance.nothingOnRecord')}
              />
            )}
            {items.map(({ subject, status, date, note }, index) => (
              <TranslatedRow
                key={index}
                icon="shield-outline"
                tone="teal"
                title={subject}
                subtitle={joinDetails(date && formatDate(date, 'fullDate'), note)}
                value={status}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
