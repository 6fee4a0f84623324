import type { PastLoan } from '@nextbell/contract/libraryAccount';
import { useState, type ReactNode } from 'react';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Section } from '@/shared/design-system/Section';
import { formatDate, formatDateRange, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { loanHistoryQuery } from '../data/accountQueries';
import { BookRow } from './BookRow';
import { LibraryState } from './LibraryState';
import { SkippedRowsBanner } from './SkippedRowsBanner';

const MONTHS_PER_PAGE = 6;

function MonthSection({ month, loans }: { month: string; loans: PastLoan[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={formatDate(`${month}-01`, 'monthYear')}
      detail={t('library.loans.count', { count: loans.length })}
    >
      <RowGroup>
        {loans.map(({ bookId, title, author, loanDate, returnDate }, index) => (
          <BookRow
            key={index}
            bookId={bookId}
            title={title}
            subtitle={joinDetails(
              author,
              returnDate
                ? formatDateRange({ startDate: loanDate, endDate: returnDate })
                : formatDate(loanDate, 'monthDay'),
            )}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function LoanHistory(): ReactNode {
  const { t } = useTranslation();
  const result = useCachedQuery(loanHistoryQuery);
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const months = [...new Set(result.data?.items.map(loan => loan.loanDate.slice(0, 7)))];

  return (
    <LibraryState result={result}>
      {({ items, skippedRowCount }) => (
        <>
          <SkippedRowsBanner count={skippedRowCount} />
          {items.length === 0 && (
            <EmptyState
              icon="time-outline"
              tone="purple"
              title={t('library.history.emptyTitle')}
              message={t('library.history.emptyMessage')}
            />
          )}
          {months.slice(0, monthCount).map(month => (
            <MonthSection
              key={month}
              month={month}
              loans={items.filter(loan => loan.loanDate.startsWith(month))}
            />
          ))}
          {months.length > monthCount && (
            <Button
              variant="secondary"
              label={t('library.showMore')}
              onPress={() => setMonthCount(monthCount + MONTHS_PER_PAGE)}
            />
          )}
        </>
      )}
    </LibraryState>
  );
}
