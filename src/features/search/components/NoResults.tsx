import type { ReactNode } from 'react';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function NoResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('search.noMatch')}
      message={t('search.noMatchHint')}
    />
  );
}
