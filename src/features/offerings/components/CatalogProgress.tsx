import type { ReactNode } from 'react';
import { Column } from '@/shared/design-system/Layout';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Catalog } from '../model/catalog';

export function CatalogProgress({ catalog }: { catalog: Catalog }): ReactNode {
  const { t } = useTranslation();
  if (catalog.isComplete) return null;
  const label = t('offerings.progress', { percent: Math.round(catalog.loadedFraction * 100) });
  return (
    <Column gap={6}>
      <ProgressBar label={label} fraction={catalog.loadedFraction} />
      <Text variant="caption" color="quiet" isTabular>
        {label}
      </Text>
    </Column>
  );
}
