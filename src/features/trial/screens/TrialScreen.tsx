import type { Offering } from '@nextbell/contract/offerings';
import { useState, type ReactNode } from 'react';
import {
  OfferingRow,
  OfferingSheet,
  PlanGrid,
  PlannerBanner,
  usePlanner,
} from '@/features/offerings';
import { ScheduleRefresh } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Segments } from '@/shared/design-system/Segments';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DestinationRows } from '@/shared/navigation/DestinationRows';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { PlanSummary } from '../components/PlanSummary';

export function TrialScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const planner = usePlanner();
  const { plan, catalog, termChoice } = planner;
  const [openOffering, setOpenOffering] = useState<Offering | null>(null);
  const findCourses = {
    label: t('offerings.trial.findCourses'),
    onPress: () => navigate('offerings'),
  };

  return (
    <Screen
      title={t('offerings.trial.title')}
      floatingAction={{ icon: 'add', ...findCourses }}
      isRefreshable
    >
      <Segments {...termChoice} />
      <ScheduleRefresh schedule={plan.schedule} />
      <PlannerBanner planner={planner} />
      {plan.trialCourses.length > 0 ? (
        <PlanSummary plan={plan} />
      ) : (
        <EmptyState
          icon="flask-outline"
          tone="purple"
          title={t('offerings.trial.emptyTitle')}
          message={t('offerings.trial.emptyMessage')}
          action={findCourses}
        />
      )}
      <Deferred>
        <PlanGrid plan={plan} onOpen={setOpenOffering} />
        {plan.trialCourses.length > 0 && (
          <Section title={t('offerings.trial.courses')}>
            <TranslationNotice />
            <RowGroup>
              {plan.trialCourses.map(course => (
                <OfferingRow
                  key={course.id}
                  offering={course}
                  plan={plan}
                  catalog={catalog}
                  onOpen={setOpenOffering}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <DestinationRows ids={['enrolment']} />
      </Deferred>
      {openOffering && (
        <OfferingSheet
          offering={openOffering}
          plan={plan}
          catalog={catalog}
          onClose={() => setOpenOffering(null)}
        />
      )}
    </Screen>
  );
}
