import type { MilitaryEntry } from '@nextbell/contract/attendance';
import type { ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { militaryServiceQuery } from '../data/queries';
import { SkippedRowsBanner } from './SkippedRowsBanner';

function MilitaryRow({ item }: { item: MilitaryEntry }): ReactNode {
  const subject = useTranslatedText(item.subject);
  const status = useTranslatedText(item.status);
  const note = useTranslatedText(item.note);
  return (
    <ListRow
      icon="shield-outline"
      tone="teal"
      title={subject}
      subtitle={joinDetails(item.date && formatDate(item.date, 'fullDate'), note)}
      value={status}
    />
  );
}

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
            {items.map((item, index) => (
              <MilitaryRow key={index} item={item} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
