import type { ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

export function SkippedRowsBanner({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { catalogUrl } = useRuntime().campusData.library;
  const openUrl = useOpenUrl();
  if (count === 0) return null;
  return (
    <Banner
      tone="orange"
      title={t('library.skippedRows', { count })}
      action={{ label: t('library.openSite'), onPress: () => openUrl(catalogUrl) }}
    />
  );
}
