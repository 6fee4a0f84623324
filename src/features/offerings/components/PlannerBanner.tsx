import type { ReactNode } from 'react';
import { QueryBanner } from '@/shared/api/QueryState';
import { Banner } from '@/shared/design-system/Banner';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Planner } from '../data/usePlanner';

/** Explains why the plan may be incomplete or out of date. */
export function PlannerBanner({ planner }: { planner: Planner }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <QueryBanner result={planner.catalogResult} />
      {planner.isTimetableMissing && (
        <Banner tone="orange" title={t('offerings.timetableMissing')} />
      )}
    </>
  );
}
