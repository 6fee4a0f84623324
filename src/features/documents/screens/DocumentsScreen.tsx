import { DOCUMENT_KINDS } from '@nextbell/contract/documents';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/shared/api/useIsOnline';
import { Banner } from '@/shared/design-system/Banner';
import { Footnote } from '@/shared/design-system/Footnote';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useStagedItems } from '@/shared/runtime/useStagedItems';
import { DocumentCard } from '../components/DocumentCard';

export function DocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const kinds = useStagedItems(DOCUMENT_KINDS, 1);
  return (
    <Screen title={t('documents.title')}>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          title={t('common.offline')}
          message={t('documents.offline')}
        />
      )}
      {kinds.map(kind => (
        <DocumentCard key={kind} kind={kind} />
      ))}
      <Deferred>
        <Footnote>{t('documents.note')}</Footnote>
      </Deferred>
    </Screen>
  );
}
