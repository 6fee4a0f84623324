import { countDaysBetween, toSchoolDate, type CampusId, type SchoolDate } from '@nextbell/contract';
import type { LibraryAccount } from '@nextbell/contract/libraryAccount';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ListRow } from '@/shared/design-system/ListRow';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useNow } from '@/shared/runtime/useNow';
import { useRecord } from '@/shared/storage/useRecord';
import { libraryAccountQuery } from '../data/accountQueries';
import { useLibraryCalendar } from '../data/useLibraryCalendar';
import { listReadyHolds, sortByDueDate } from '../model/account';
import { formatStatus } from '../model/format';
import { getLibraryStatus } from '../model/openingHours';

function formatNextDue(dueDate: SchoolDate, today: SchoolDate): string {
  const count = countDaysBetween(today, dueDate);
  if (count < 0) return t('library.summary.overdue');
  return count === 0 ? t('library.summary.dueToday') : t('library.summary.dueIn', { count });
}

function summarizeAccount({ loans, holds }: LibraryAccount, today: SchoolDate): string {
  const [nextLoan] = sortByDueDate(loans);
  const readyCount = listReadyHolds(holds, today).length;
  return joinDetails(
    nextLoan && t('library.loans.count', { count: loans.length }),
    nextLoan && formatNextDue(nextLoan.dueDate, today),
    readyCount > 0 && t('library.summary.toCollect', { count: readyCount }),
  );
}

export function LibraryStatusRow({ campusId }: { campusId: CampusId }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const now = useNow();
  const today = toSchoolDate(now);
  const status = getLibraryStatus(useLibraryCalendar(), campusId, now);
  const account = useRecord(libraryAccountQuery.record);
  return (
    <ListRow
      icon="library-outline"
      tone={status.state === 'open' ? 'green' : 'neutral'}
      title={formatStatus(status, today)}
      subtitle={(account && summarizeAccount(account, today)) || t('library.summary.hint')}
      onPress={() => navigate('library', { campus: campusId })}
    />
  );
}
