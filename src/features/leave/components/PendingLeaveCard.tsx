import type { ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { sortBy } from '@/shared/collections';
import { StatCard } from '@/shared/design-system/StatCard';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRecord } from '@/shared/storage/useRecord';
import { leaveStateRecord } from '../data/leaveState';
import { getLeaveQuery } from '../data/queries';
import { formatLeaveDates } from '../model/format';

export function PendingLeaveCard(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { data: list, errorCode } = useCachedQuery(getLeaveQuery(useSchedule().termId));
  const { drafts } = useRecord(leaveStateRecord);
  const pendingRequests = list?.requests.filter(({ status }) => status === 'submitted') ?? [];

  function describeStatus(): string {
    if (!list) return t(errorCode ? 'common.loadFailed' : 'common.loading');
    if (!list.isInMenu) return t('leave.handover.title');
    const [earliest] = sortBy(pendingRequests, request => Date.parse(request.startDate));
    return earliest ? formatLeaveDates(earliest) : t('leave.nonePending');
  }

  return (
    <StatCard
      value={list?.isInMenu ? String(pendingRequests.length) : '–'}
      unit={list?.isInMenu ? t('leave.pendingUnit') : undefined}
      color={pendingRequests.length > 0 ? 'orange' : 'main'}
      title={t('leave.requests')}
      caption={joinDetails(
        describeStatus(),
        drafts.length > 0 && t('leave.draftCount', { count: drafts.length }),
      )}
      onPress={() => navigate('leave')}
    />
  );
}
