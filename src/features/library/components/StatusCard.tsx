import { toSchoolDate, type CampusId } from '@nextbell/contract';
import type { LibraryAccount } from '@nextbell/contract/libraryAccount';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import {
  formatDate,
  formatTimeRange,
  joinDetails,
  joinList,
  localizeText,
} from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/runtime/useNow';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import { listReadyHolds, sortByDueDate } from '../model/account';
import { formatStatus } from '../model/format';
import { getLibraryDay, getLibraryStatus, type LibraryCalendar } from '../model/openingHours';

interface StatusCardProps {
  calendar: LibraryCalendar;
  campusId: CampusId;
  account: LibraryAccount | null;
}

export function StatusCard({ calendar, campusId, account }: StatusCardProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const today = toSchoolDate(now);
  const status = getLibraryStatus(calendar, campusId, now);
  const { openIntervals, reason } = getLibraryDay(calendar, campusId, today);
  const { hasReturnMachine } = calendar.campusData.library.branches[campusId];
  const nextDueDate = sortByDueDate(account?.loans ?? [])[0]?.dueDate;
  const note = joinDetails(
    reason && localizeText(reason),
    status.state === 'unknown' && t('library.status.checkNotices'),
    status.state === 'closed' && hasReturnMachine && t('library.status.returnMachine'),
  );

  return (
    <GradientCard>
      <Row wraps justify="space-between">
        <Badge tone="onGradient" label={t(`library.state.${status.state}`)} />
        <Text variant="strong" color="onGradient" isTabular>
          {joinList((openIntervals ?? []).map(formatTimeRange))}
        </Text>
      </Row>
      <Column gap={2}>
        <Text role="heading" variant="title" color="onGradient">
          {formatStatus(status, today)}
        </Text>
        {note ? <TranslatedText color="onGradientSoft">{note}</TranslatedText> : null}
      </Column>
      {account && (
        <GradientStats
          stats={[
            { label: t('library.tabs.loans'), value: String(account.loans.length) },
            {
              label: t('library.home.nextDue'),
              value: nextDueDate ? formatDate(nextDueDate, 'monthDay') : null,
            },
            {
              label: t('library.home.toCollect'),
              value: String(listReadyHolds(account.holds, today).length),
            },
          ]}
        />
      )}
    </GradientCard>
  );
}
