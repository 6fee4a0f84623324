import type { Offering } from '@nextbell/contract/offerings';
import type { ReactNode } from 'react';
import { listOfferingIssues, OfferingRow, type Planner } from '@/features/offerings';
import type { Plan } from '@/features/trial';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { Section } from '@/shared/design-system/Section';
import { createStyles } from '@/shared/design-system/theme';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { getCreditLimitsQuery } from '../data/queries';
import { checkCredits, DEFAULT_CREDIT_LIMITS } from '../model/creditLimits';

const CREDIT_STYLES = {
  under: { icon: 'arrow-down-outline', tone: 'orange' },
  within: { icon: 'checkmark-outline', tone: 'green' },
  over: { icon: 'arrow-up-outline', tone: 'red' },
} as const;

function CreditCheck({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const schoolLimits = useCachedQuery(getCreditLimitsQuery(plan.schedule.termId)).data?.limits;
  const limits = schoolLimits ?? DEFAULT_CREDIT_LIMITS;
  const { status, difference } = checkCredits(plan.totalCredits, limits);
  const credits = t('schedule.credits', { count: plan.totalCredits });
  return (
    <Column>
      <ListRow
        {...CREDIT_STYLES[status]}
        title={joinDetails(credits, t(`enrolment.checks.${status}`, { difference }))}
        subtitle={t(
          schoolLimits ? 'enrolment.checks.schoolLimits' : 'enrolment.checks.defaultLimits',
          limits,
        )}
      />
      <Column style={styles.bar}>
        <ProgressBar
          label={credits}
          tone={CREDIT_STYLES[status].tone}
          fraction={plan.totalCredits / Math.max(limits.max, 1)}
        />
      </Column>
    </Column>
  );
}

export function PlanChecks({
  planner,
  onOpen,
}: {
  planner: Planner;
  onOpen: (offering: Offering) => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { plan, catalog } = planner;
  const problemCourses = plan.trialCourses.filter(
    course => listOfferingIssues(plan, course).length > 0,
  );
  const isClashFree = plan.schedule.hasTimetable && problemCourses.length === 0;
  return (
    <Section
      title={t('enrolment.checks.title')}
      action={{ label: t('offerings.trial.title'), onPress: () => navigate('trial') }}
    >
      <RowGroup>
        <CreditCheck plan={plan} />
        {isClashFree && (
          <ListRow icon="checkmark-outline" tone="green" title={t('enrolment.checks.noClashes')} />
        )}
        {problemCourses.map(course => (
          <OfferingRow
            key={course.id}
            offering={course}
            plan={plan}
            catalog={catalog}
            onOpen={onOpen}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = createStyles(() => ({ bar: { paddingHorizontal: 16, paddingBottom: 14 } }));
