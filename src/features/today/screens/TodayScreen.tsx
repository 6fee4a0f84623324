import { useState, type ReactNode } from 'react';
import { MeetingSheet, useSchedule } from '@/features/schedule';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { TabHeader } from '@/shared/design-system/TabHeader';
import { SECTION_GAP } from '@/shared/design-system/tokens';
import { useWindowLayout } from '@/shared/design-system/useWindowLayout';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { usePreloadedTab } from '@/shared/navigation/usePreloadedTab';
import { Deferred } from '@/shared/runtime/Deferred';
import { createLazyComponent } from '@/shared/runtime/lazyComponent';
import { useHasPainted } from '@/shared/runtime/useHasPainted';
import { useToday } from '@/shared/runtime/useNow';
import { getWeekNumber } from '@/shared/schedule/calendar';
import type { Meeting } from '@/shared/schedule/types';
import { StatusCard } from '../components/StatusCard';

// Loaded after the first frame, so that the next class waits for no other code and no request.
const TimetableStatus = createLazyComponent(
  async () => (await import('../components/TimetableStatus')).TimetableStatus,
);
const TodayCards = createLazyComponent(
  async () => (await import('../components/TodayCards')).TodayCards,
);

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const today = useToday();
  const hasPainted = useHasPainted();
  const [openMeeting, setOpenMeeting] = useState<Meeting | null>(null);
  const week = getWeekNumber(schedule.term, today);
  const { hasSidebar, hasTwoColumns } = useWindowLayout();
  usePreloadedTab('timetable');
  const cardProps = { schedule, onOpenMeeting: setOpenMeeting };
  const statusCard = schedule.hasTimetable && <StatusCard {...cardProps} />;

  return (
    <Screen isRefreshable isWide={hasTwoColumns}>
      <TabHeader
        isWordmark={!hasSidebar}
        title={t(hasSidebar ? 'today.title' : 'common.appName')}
        subtitle={joinDetails(formatDate(today), week !== null && t('format.week', { week }))}
      >
        <Deferred>
          <IconButton
            isRaised
            icon="search-outline"
            label={t('common.search')}
            onPress={() => navigate('search')}
          />
          <IconButton
            isRaised
            icon="person-outline"
            label={t('settings.title')}
            onPress={() => navigate('settings')}
          />
        </Deferred>
      </TabHeader>
      {hasPainted && <TimetableStatus schedule={schedule} />}
      {hasTwoColumns ? (
        <Row gap={SECTION_GAP} align="flex-start">
          <Column isFlexible gap={SECTION_GAP}>
            {statusCard}
            {hasPainted && <TodayCards column="leading" {...cardProps} />}
          </Column>
          <Column isFlexible>
            {hasPainted && <TodayCards column="trailing" {...cardProps} />}
          </Column>
        </Row>
      ) : (
        <>
          {statusCard}
          {hasPainted && <TodayCards {...cardProps} />}
        </>
      )}
      {openMeeting && <MeetingSheet meeting={openMeeting} onClose={() => setOpenMeeting(null)} />}
    </Screen>
  );
}
