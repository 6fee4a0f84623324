import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/design-system/EmptyState';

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
