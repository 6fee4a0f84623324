import type { LibraryAccount } from '@nextbell/contract/libraryAccount';
import type { ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Segments } from '@/shared/design-system/Segments';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DestinationTiles } from '@/shared/navigation/DestinationTiles';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { useToday } from '@/shared/runtime/useNow';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { ArrivalReminderRow } from '../components/ArrivalReminderRow';
import { HoldRow } from '../components/HoldList';
import { LibraryState } from '../components/LibraryState';
import { LoanSection } from '../components/LoanSection';
import { OpeningHoursSection } from '../components/OpeningHoursSection';
import { StatusCard } from '../components/StatusCard';
import { libraryAccountQuery } from '../data/accountQueries';
import { useLibraryCalendar } from '../data/useLibraryCalendar';
import { DUE_SOON_DAYS, listLoansDueWithin, listReadyHolds } from '../model/account';

function AccountHighlights({ account }: { account: LibraryAccount }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const today = useToday();
  const readyHolds = listReadyHolds(account.holds, today);
  return (
    <>
      <LoanSection
        title={t('library.home.dueSoon')}
        loans={listLoansDueWithin(account.loans, DUE_SOON_DAYS, today)}
        action={{ label: t('common.seeAll'), onPress: () => navigate('libraryLoans') }}
      />
      {readyHolds.length > 0 && (
        <Section title={t('library.home.readyToCollect')}>
          <RowGroup>
            {readyHolds.map(hold => (
              <HoldRow key={hold.id} hold={hold} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const openUrl = useOpenUrl();
  const campusChoice = useCampusChoice(useSchedule());
  const calendar = useLibraryCalendar();
  const accountResult = useCachedQuery(libraryAccountQuery);

  return (
    <Screen
      title={t('library.title')}
      isRefreshable
      actions={
        <IconButton
          icon="scan-outline"
          label={t('library.scan.title')}
          onPress={() => navigate('libraryScan')}
        />
      }
    >
      <Column gap={12}>
        <Segments {...campusChoice} />
        <StatusCard
          calendar={calendar}
          campusId={campusChoice.value}
          account={accountResult.data}
        />
      </Column>
      <Deferred>
        <DestinationTiles ids={['librarySearch', 'libraryLoans', 'libraryCard', 'rooms']} />
        <TranslationNotice />
        <LibraryState result={accountResult} isOptional>
          {account => <AccountHighlights account={account} />}
        </LibraryState>
        <OpeningHoursSection calendar={calendar} campusId={campusChoice.value} />
        <Section title={t('library.home.more')}>
          <RowGroup>
            <ListRow
              icon="key-outline"
              tone="yellow"
              title={t('library.password.title')}
              onPress={() => navigate('libraryPassword')}
            />
            <ListRow
              role="link"
              icon="globe-outline"
              tone="blue"
              title={t('library.openSite')}
              onPress={() => openUrl(calendar.campusData.library.catalogUrl)}
            />
            <ArrivalReminderRow />
          </RowGroup>
        </Section>
      </Deferred>
    </Screen>
  );
}
