import { useState, type ReactNode } from 'react';
import { SkippedRowsBanner } from '@/features/attendance';
import { useEnrolledTermIds } from '@/features/grades';
import { useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { IconButton } from '@/shared/design-system/IconButton';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { DraftList } from '../components/DraftList';
import { LeaveStatistics } from '../components/LeaveStatistics';
import { RequestList } from '../components/RequestList';
import { useRequestSources } from '../data/useRequests';
import { listDetailedRequests } from '../model/requests';

export function LeaveScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const openUrl = useOpenUrl();
  const { termId: currentTermId, campusData } = useSchedule();
  const [termId, setTermId] = useState(currentTermId);
  const termIds = useEnrolledTermIds(currentTermId) ?? [];
  const { result, ...sources } = useRequestSources(termId);
  const requests = listDetailedRequests(sources);
  const { leaveSiteUrl } = campusData.records;

  return (
    <Screen
      title={t('leave.title')}
      actions={
        <IconButton
          icon="thermometer-outline"
          label={t('leave.sick.title')}
          onPress={() => navigate('sickLeave')}
        />
      }
      floatingAction={{
        icon: 'add',
        label: t('leave.form.title'),
        onPress: () => navigate('leaveForm'),
      }}
      isRefreshable
    >
      <LeaveStatistics termId={termId} roll={sources.roll} requests={requests} />
      <Deferred>
        {termIds.length > 1 && (
          <ChipGroup
            label={t('grades.term')}
            options={termIds.map(value => ({ value, label: value }))}
            value={termId}
            onChange={setTermId}
          />
        )}
        <TranslationNotice />
        <DraftList />
        <SkippedRowsBanner count={result.data?.skippedRowCount ?? 0} />
        <QueryState result={result}>
          {({ isInMenu }) =>
            isInMenu ? (
              <RequestList requests={requests} />
            ) : (
              <EmptyState
                icon="open-outline"
                tone="blue"
                title={t('leave.handover.title')}
                message={t('leave.handover.message')}
                action={{ label: t('common.openSchoolSite'), onPress: () => openUrl(leaveSiteUrl) }}
              />
            )
          }
        </QueryState>
      </Deferred>
    </Screen>
  );
}
