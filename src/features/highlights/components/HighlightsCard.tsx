import { toSchoolDate, type SchoolDate } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { datedItemSource } from '@/features/contributions';
import { Badge } from '@/shared/design-system/Badge';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useLastBoundary } from '@/shared/runtime/useNow';
import type { DatedItem } from '@/shared/schedule/datedItem';
import { formatItemTime } from '@/shared/schedule/formatItemTime';
import type { Schedule } from '@/shared/schedule/types';
import { useItems } from '@/shared/schedule/useItems';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { useTranslatedItem } from '@/shared/translation/useTranslatedItem';
import { dismissedItemIdsRecord } from '../data/dismissedItems';
import { selectHighlights } from '../model/selectHighlights';
import { HighlightSheet } from './HighlightSheet';

const COLLAPSED_ROW_COUNT = 4;

interface HighlightRowProps {
  item: DatedItem;
  today: SchoolDate;
  onOpenSheet: () => void;
}

/** An item with a `link` opens it, and has a second button for the sheet. */
function HighlightRow({ item, today, onOpenSheet }: HighlightRowProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { interval, link, title, source } = useTranslatedItem(item);
  return (
    <ListRow
      icon={item.icon}
      tone={item.tone}
      title={title}
      subtitle={joinDetails(
        interval ? formatItemTime(interval, today) : !link && t('highlights.notice'),
        source,
      )}
      trailing={
        interval &&
        toSchoolDate(interval.start) <= today && <Badge tone="orange" label={t('format.today')} />
      }
      accessory={
        link && (
          <IconButton
            icon="ellipsis-horizontal"
            color="quiet"
            label={t('highlights.options')}
            onPress={onOpenSheet}
          />
        )
      }
      onPress={link ? () => navigate(link.id, link.params) : onOpenSheet}
    />
  );
}

export function HighlightsCard({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const items = useItems(datedItemSource, schedule);
  const dismissedIds = useRecordEntry(dismissedItemIdsRecord)?.value;
  const now = useLastBoundary(items.flatMap(item => item.interval ?? []));
  const [isExpanded, setIsExpanded] = useState(false);
  const [openItem, setOpenItem] = useState<DatedItem | null>(null);

  const highlights = dismissedIds ? selectHighlights(items, dismissedIds, now) : [];
  const isTruncated = !isExpanded && highlights.length > COLLAPSED_ROW_COUNT;

  return (
    <>
      {highlights.length > 0 && (
        <Section
          title={t('highlights.title')}
          action={{ label: t('deadlines.title'), onPress: () => navigate('deadlines') }}
        >
          <RowGroup>
            {highlights.slice(0, isTruncated ? COLLAPSED_ROW_COUNT : undefined).map(item => (
              <HighlightRow
                key={item.id}
                item={item}
                today={toSchoolDate(now)}
                onOpenSheet={() => setOpenItem(item)}
              />
            ))}
            {isTruncated && (
              <Button
                variant="link"
                label={t('common.seeAll')}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </RowGroup>
          <TranslationNotice />
        </Section>
      )}
      {openItem && <HighlightSheet item={openItem} onClose={() => setOpenItem(null)} />}
    </>
  );
}
