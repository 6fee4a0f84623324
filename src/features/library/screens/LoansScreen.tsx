import type { LibraryAccount } from '@nextbell/contract/libraryAccount';
import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Banner } from '@/shared/design-system/Banner';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { HoldList } from '../components/HoldList';
import { LibraryState } from '../components/LibraryState';
import { LoanHistory } from '../components/LoanHistory';
import { LoanSection } from '../components/LoanSection';
import { SkippedRowsBanner } from '../components/SkippedRowsBanner';
import { libraryAccountQuery } from '../data/accountQueries';
import { sortByDueDate } from '../model/account';

const TABS = ['loans', 'holds', 'history'] as const;

function AccountTab({
  tab,
  account,
}: {
  tab: 'loans' | 'holds';
  account: LibraryAccount;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const navigate = useNavigate();
  const { loans, holds, feesDue, skippedRowCount } = account;
  return (
    <>
      {feesDue ? (
        <Banner
          icon="cash-outline"
          tone="orange"
          title={t('library.loans.feesDue', { amount: feesDue.toLocaleString(i18n.language) })}
        />
      ) : null}
      <SkippedRowsBanner count={skippedRowCount} />
      {account[tab].length === 0 && (
        <EmptyState
          icon={tab === 'loans' ? 'book-outline' : 'bookmark-outline'}
          tone="blue"
          title={t(`library.${tab}.emptyTitle`)}
          message={t(`library.${tab}.emptyMessage`)}
          action={{ label: t('library.search.title'), onPress: () => navigate('librarySearch') }}
        />
      )}
      {tab === 'loans' ? (
        <LoanSection
          title={t('library.loans.count', { count: loans.length })}
          loans={sortByDueDate(loans)}
        />
      ) : (
        <HoldList holds={holds} />
      )}
    </>
  );
}

export function LoansScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const params = useDestinationParams();
  const tab = TABS.find(name => name === params.tab) ?? 'loans';
  const result = useCachedQuery(libraryAccountQuery, { isEnabled: tab !== 'history' });

  return (
    <Screen title={t('library.loans.title')} isRefreshable>
      <Segments
        label={t('library.loans.title')}
        options={TABS.map(value => ({ value, label: t(`library.tabs.${value}`) }))}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
      />
      <TranslationNotice />
      {tab === 'history' ? (
        <LoanHistory />
      ) : (
        <LibraryState result={result}>
          {account => <AccountTab tab={tab} account={account} />}
        </LibraryState>
      )}
    </Screen>
  );
}
