import { useState, type ReactNode } from 'react';
import { IconButton } from '@/shared/design-system/IconButton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { createLazyComponent } from '@/shared/runtime/lazyComponent';
import { useRecord } from '@/shared/storage/useRecord';
import type { KeywordEditorProps } from './KeywordEditor';

export const KeywordSheet = createLazyComponent(
  async () => (await import('./KeywordEditor')).KeywordEditor,
);

/** The back bar's bell, filled while there are keywords. */
export function KeywordAlertsButton(
  props: Pick<KeywordEditorProps, 'record' | 'placeholder'>,
): ReactNode {
  const { t } = useTranslation();
  const hasKeywords = useRecord(props.record).length > 0;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={hasKeywords ? 'notifications' : 'notifications-outline'}
        color={hasKeywords ? 'accent' : 'soft'}
        label={t('news.keywords.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <KeywordSheet
          {...props}
          title={t('news.keywords.title')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
