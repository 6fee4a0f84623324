import { toSchoolDate } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { datedItemSource } from '@/features/contributions';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { formatInterval, joinDetails } from '@/shared/i18n/format';
import { useLastBoundary } from '@/shared/runtime/useNow';
import type { DatedItem } from '@/shared/schedule/datedItem';
import type { Schedule } from '@/shared/schedule/types';
import { useItems } from '@/shared/schedule/useItems';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { dismissedItemIdsRecord } from '../data/dismissedItems';
import { selectHighlights } from '../model/selectHighlights';
import { HighlightSheet } from './HighlightSheet';

const COLLAPSED_ROW_COUNT = 4;

export function HighlightsCard({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const items = useItems(datedItemSource, schedule);
  const dismissedIds = useRecordEntry(dismissedItemIdsRecord)?.value;
  const now = useLastBoundary(items.flatMap(item => item.interval ?? []));
  const [isExpanded, setIsExpanded] = useState(false);
  const [openItem, setOpenItem] = useState<DatedItem | null>(null);

  const today = toSchoolDate(now);
  const highlights = dismissedIds ? selectHighlights(items, dismissedIds, now) : [];
  const isTruncated = !isExpanded && highlights.length > COLLAPSED_ROW_COUNT;

  return (
    <>
      {highlights.length > 0 && (
        <Section
          title={t('highlights.title')}
          action={
            isTruncated
              ? { label: t('common.seeAll'), onPress: () => setIsExpanded(true) }
              : undefined
          }
        >
          <RowGroup>
            {highlights.slice(0, isTruncated ? COLLAPSED_ROW_COUNT : undefined).map(item => (
              <ListRow
                key={item.id}
                icon={item.icon}
                tone={item.tone}
                title={item.title}
                subtitle={joinDetails(
                  item.interval ? formatInterval(item.interval, today) : t('highlights.notice'),
                  item.source,
                )}
                trailing={
                  item.interval &&
                  toSchoolDate(item.interval.start) <= today && (
                    <Badge tone="orange" label={t('format.today')} />
                  )
                }
                onPress={() => setOpenItem(item)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {openItem && <HighlightSheet item={openItem} onClose={() => setOpenItem(null)} />}
    </>
  );
}
