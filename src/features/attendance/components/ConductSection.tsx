import type { ConductEntry } from '@nextbell/contract/attendance';
import type { ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { sortBy } from '@/shared/collections';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { getConductQuery } from '../data/queries';
import { SkippedRowsBanner } from './SkippedRowsBanner';

const MERIT = { icon: 'star-outline', tone: 'green' } as const;
const DEMERIT = { icon: 'warning-outline', tone: 'red' } as const;
const CONDUCT_KINDS = [
  { label: '嘉獎', id: 'commendation', ...MERIT },
  { label: '小功', id: 'minorMerit', ...MERIT },
  { label: '大功', id: 'majorMerit', ...MERIT },
  { label: '申誡', id: 'reprimand', ...DEMERIT },
  { label: '小過', id: 'minorDemerit', ...DEMERIT },
  { label: '大過', id: 'majorDemerit', ...DEMERIT },
] as const;

function ConductRow({ entry }: { entry: ConductEntry }): ReactNode {
  const { t } = useTranslation();
  const kind = CONDUCT_KINDS.find(({ label }) => label === entry.kindLabel);
  const kindLabel = useTranslatedText(entry.kindLabel);
  const reason = useTranslatedText(entry.reason);
  const tone = kind?.tone ?? 'neutral';
  return (
    <ListRow
      icon={kind?.icon ?? 'document-outline'}
      tone={tone}
      title={kind ? t(`attendance.conduct.${kind.id}`) : kindLabel}
      subtitle={joinDetails(formatDate(entry.date, 'fullDate'), reason)}
      trailing={<Badge tone={tone} label={`× ${entry.count}`} />}
    />
  );
}

export function ConductSection({ termIds }: { termIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const result = useCachedQuery(getConductQuery(termIds));
  return (
    <Section title={t('attendance.conduct.title')}>
      <QueryState result={result}>
        {({ entries, skippedRowCount }) => (
          <>
            <SkippedRowsBanner count={skippedRowCount} />
            <RowGroup>
              {entries.length === 0 && (
                <ListRow
                  icon="star-outline"
                  tone="neutral"
                  title={t('attendance.nothingOnRecord')}
                />
              )}
              {sortBy(entries, entry => -Date.parse(entry.date)).map((entry, index) => (
                <ConductRow key={index} entry={entry} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryState>
    </Section>
  );
}
