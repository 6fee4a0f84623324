import type { Offering } from '@nextbell/contract/offerings';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OfferingSheet, PlannerBanner, usePlanner } from '@/features/offerings';
import { ScheduleRefresh } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { GraduationChecks } from '../components/GraduationChecks';
import { Phases } from '../components/Phases';
import { PlanChecks } from '../components/PlanChecks';
import { WishList } from '../components/WishList';

function PlanSections(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const planner = usePlanner();
  const { plan, catalog, termChoice } = planner;
  const [openOffering, setOpenOffering] = useState<Offering | null>(null);
  return (
    <>
      <Segments {...termChoice} />
      <ScheduleRefresh schedule={plan.schedule} />
      <PlannerBanner planner={planner} />
      <WishList plan={plan} />
      <TranslationNotice />
      <PlanChecks planner={planner} onOpen={setOpenOffering} />
      <GraduationChecks planner={planner} onOpen={setOpenOffering} />
      <RowGroup>
        <ListRow
          role="link"
          icon="open-outline"
          tone="blue"
          title={t('enrolment.openSchoolSite')}
          subtitle={t('enrolment.openSchoolSiteHint')}
          onPress={() => openUrl(plan.schedule.campusData.links.sis)}
        />
      </RowGroup>
      {openOffering && (
        <OfferingSheet
          offering={openOffering}
          plan={plan}
          catalog={catalog}
          onClose={() => setOpenOffering(null)}
        />
      )}
    </>
  );
}

export function EnrolmentScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <GestureHandlerRootView>
      <Screen
        title={t('enrolment.title')}
        actions={
          <IconButton
            icon="notifications-outline"
            label={t('reminders.title')}
            onPress={() => navigate('reminders')}
          />
        }
        isRefreshable
      >
        <Phases />
        <Deferred>
          <PlanSections />
        </Deferred>
      </Screen>
    </GestureHandlerRootView>
  );
}
