import type { LostItem } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { FactRows, useOpenPost } from '@/features/boards';
import { Button } from '@/shared/design-system/Button';
import { Sheet } from '@/shared/design-system/Sheet';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';

export function LostItemSheet({
  item,
  onClose,
}: {
  item: LostItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const openPost = useOpenPost();
  const title = useTranslatedText(item.title);

  function openNotice(): void {
    // iOS presents the in-app browser on top of the sheet, and dismisses it with the sheet.
    if (item.isArticle) onClose();
    openPost(item);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TranslationNotice />
      <FactRows
        facts={[
          {
            label: t('lostFound.description'),
            value: item.description,
            icon: 'pricetag-outline',
            tone: 'purple',
          },
          {
            label: t('lostFound.foundLocation'),
            value: item.foundLocation,
            icon: 'location-outline',
            tone: 'blue',
          },
          {
            label: t('lostFound.foundDate'),
            value: item.foundDate && formatDate(item.foundDate),
            icon: 'calendar-outline',
            tone: 'yellow',
          },
          {
            label: t('lostFound.claimLocation'),
            value: item.claimLocation,
            icon: 'hand-left-outline',
            tone: 'green',
          },
        ]}
      />
      <Button variant="secondary" label={t('lostFound.readNotice')} onPress={openNotice} />
    </Sheet>
  );
}
