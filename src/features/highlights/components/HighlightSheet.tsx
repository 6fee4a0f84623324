import type { ReactNode } from 'react';
import { setMembership } from '@/shared/collections';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Sheet } from '@/shared/design-system/Sheet';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import type { DatedItem } from '@/shared/schedule/datedItem';
import { formatItemTime } from '@/shared/schedule/formatItemTime';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { useTranslatedItem } from '@/shared/translation/useTranslatedItem';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { dismissedItemIdsRecord } from '../data/dismissedItems';

const MAX_DISMISSED_ID_COUNT = 1000;

export function HighlightSheet({
  item,
  onClose,
}: {
  item: DatedItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const openUrl = useOpenUrl();
  const today = useToday();
  const { url, interval, tone, title } = useTranslatedItem(item);
  const sourceText = useTranslatedText(item.originalText ?? '');

  function setDismissed(isDismissed: boolean): Promise<void> {
    return records.update(dismissedItemIdsRecord, ids =>
      setMembership(ids, item.id, isDismissed).slice(-MAX_DISMISSED_ID_COUNT),
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {closeSheet => (
        <>
          <RowGroup>
            <ListRow
              icon="time-outline"
              tone={tone}
              title={interval ? formatItemTime(interval, today) : t('highlights.noDate')}
            />
            <ListRow
              icon="megaphone-outline"
              tone={tone}
              title={item.source}
              subtitle={sourceText}
              role="link"
              onPress={url ? () => openUrl(url) : undefined}
            />
          </RowGroup>
          <TranslationNotice />
          <Button
            variant="secondary"
            icon="eye-off-outline"
            label={t('highlights.dismiss')}
            onPress={() =>
              runAction(setDismissed(true).then(closeSheet), {
                message: t('highlights.dismissed'),
                undo: () => setDismissed(false),
              })
            }
          />
        </>
      )}
    </Sheet>
  );
}
