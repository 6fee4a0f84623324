import type { ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

export function IncompleteTermsBanner({ termIds }: { termIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { links } = useRuntime().campusData;
  const openUrl = useOpenUrl();
  if (termIds.length === 0) return null;
  return (
    <Banner
      tone="orange"
      title={t('grades.incomplete.title', { terms: joinList(termIds) })}
      message={t('grades.incomplete.message')}
      action={{ label: t('common.openSchoolSite'), onPress: () => openUrl(links.sis) }}
    />
  );
}
