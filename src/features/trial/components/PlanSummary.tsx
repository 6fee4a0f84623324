import type { ReactNode } from 'react';
import { Row } from '@/shared/design-system/Layout';
import { StatCard } from '@/shared/design-system/StatCard';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { listClashingCourses } from '@/shared/schedule/clashes';
import { sumCredits } from '@/shared/schedule/credits';
import type { Plan } from '../model/plan';

export function PlanSummary({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const activeCourses = plan.trialCourses.filter(course => !course.isCancelled);
  const trialCredits = sumCredits(activeCourses);
  const clashCount = activeCourses.filter(
    course => listClashingCourses(course, plan.courses).length > 0,
  ).length;
  return (
    <Row wraps gap={12} align="stretch">
      <StatCard
        value={String(plan.totalCredits)}
        unit={t('offerings.trial.creditUnit', { count: plan.totalCredits })}
        title={t('offerings.trial.trialCredits', { credits: trialCredits })}
      />
      <StatCard
        value={String(clashCount)}
        unit={t('offerings.trial.clashUnit', { count: clashCount })}
        color={clashCount > 0 ? 'red' : 'accent'}
        title={t(clashCount > 0 ? 'offerings.trial.clashHint' : 'offerings.trial.noClashHint')}
      />
    </Row>
  );
}
