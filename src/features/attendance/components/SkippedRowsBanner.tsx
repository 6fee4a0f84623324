import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/design-system/Banner';

export function SkippedRowsBanner({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return count > 0 && <Banner tone="orange" title={t('attendance.skippedRows', { count })} />;
}
