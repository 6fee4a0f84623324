import type { ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function SkippedRowsBanner({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return count > 0 && <Banner tone="orange" title={t('attendance.skippedRows', { count })} />;
}
