import type { ReactNode } from 'react';
import { NearestLimitCard } from '@/features/attendance';
import {
  GradeSummaryCard,
  HideMarksButton,
  IncompleteTermsBanner,
  useTranscript,
} from '@/features/grades';
import { CreditsCard, useAudit } from '@/features/graduation';
import { PendingLeaveCard } from '@/features/leave';
import { profileQuery, ScheduleRefresh, useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { Column, Row } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { TabHeader } from '@/shared/design-system/TabHeader';
import { Touchable } from '@/shared/design-system/Touchable';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DestinationTiles } from '@/shared/navigation/DestinationTiles';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRecord } from '@/shared/storage/useRecord';

const DESTINATION_IDS = [
  'grades',
  'graduation',
  'attendance',
  'leave',
  'documents',
  'targetAverage',
  'courseEstimate',
  'sickLeave',
] as const;

function GraduationSummary(): ReactNode {
  const navigate = useNavigate();
  const { data: audit, errorCode } = useAudit();
  // The audit fails only if the grades do, and their error is shown above.
  if (!audit) return errorCode ? null : <SkeletonRows rowCount={2} />;
  if (audit.total.target === 0) return null;
  return (
    <Touchable onPress={() => navigate('graduation')}>
      <CreditsCard audit={audit} />
    </Touchable>
  );
}

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useRecord(profileQuery.record);
  const schedule = useSchedule();
  const result = useTranscript();

  return (
    <Screen isRefreshable>
      <ScheduleRefresh schedule={schedule} />
      <TabHeader
        title={t('records.title')}
        subtitle={joinDetails(t('records.term', { term: schedule.termId }), profile?.className)}
      >
        <HideMarksButton isRaised />
      </TabHeader>
      <Column gap={12}>
        <IncompleteTermsBanner termIds={result.data?.incompleteTermIds ?? []} />
        <QueryState result={result}>
          {transcript => <GradeSummaryCard transcript={transcript} />}
        </QueryState>
        <Deferred>
          <GraduationSummary />
          <Row wraps gap={12} align="stretch">
            <NearestLimitCard />
            <PendingLeaveCard />
          </Row>
        </Deferred>
      </Column>
      <Deferred>
        <Section title={t('records.all')}>
          <DestinationTiles ids={DESTINATION_IDS} />
        </Section>
      </Deferred>
    </Screen>
  );
}
