import type { ErrorCode } from '@nextbell/contract';
import type { Loan } from '@nextbell/contract/libraryAccount';
import { useState, type ReactNode } from 'react';
import { useSubmission } from '@/shared/api/useSubmission';
import { Button, type Action } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Section } from '@/shared/design-system/Section';
import { Sheet } from '@/shared/design-system/Sheet';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { TranslatedRow } from '@/shared/translation/TranslatedRow';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';
import { renewLoans, type RenewalResult } from '../data/accountActions';
import { useLibraryCalendar } from '../data/useLibraryCalendar';
import { isDueOnClosedDay } from '../model/account';
import { LoanRow } from './LoanRow';
import { WriteFailure } from './WriteFailure';

interface RenewalSheetProps {
  results: RenewalResult[];
  errorCode: ErrorCode | null;
  onClose: () => void;
}

function RenewalSheet({ results, errorCode, onClose }: RenewalSheetProps): ReactNode {
  const { t } = useTranslation();
  const reasons = useTranslatedTexts(results.map(({ refusal }) => refusal?.reason ?? ''));
  const renewedCount = results.filter(result => !result.refusal).length;
  const title = errorCode
    ? t('library.loans.renew')
    : t('library.loans.renewedCount', { renewedCount, total: results.length });
  return (
    <Sheet title={title} onClose={onClose}>
      {closeSheet => (
        <>
          <WriteFailure errorCode={errorCode} />
          {!errorCode && (
            <RowGroup>
              {results.map(({ loan, refusal }, index) => (
                <TranslatedRow
                  key={loan.id}
                  icon={refusal ? 'close' : 'checkmark'}
                  tone={refusal ? 'red' : 'green'}
                  title={loan.title}
                  subtitle={
                    refusal
                      ? joinDetails(
                          t('library.loans.notRenewed'),
                          refusal.reason ? reasons[index] : t('library.noReason'),
                        )
                      : t('library.loans.nowDue', { date: formatDate(loan.dueDate) })
                  }
                />
              ))}
            </RowGroup>
          )}
          <Button variant="secondary" label={t('common.done')} onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}

interface LoanSectionProps {
  title: string;
  loans: Loan[];
  /** Replaces "Renew all". */
  action?: Action;
}

/** Keep it mounted while `loans` is empty: a renewal can empty the list while its result is shown. */
export function LoanSection({ title, loans, action }: LoanSectionProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const calendar = useLibraryCalendar();
  const { isBusy, errorCode, submit } = useSubmission();
  const [requestedLoans, setRequestedLoans] = useState<Loan[]>([]);
  const [results, setResults] = useState<RenewalResult[]>([]);

  function requestRenewal(selectedLoans: Loan[]): void {
    submit(async () => {
      setRequestedLoans(selectedLoans);
      setResults(await renewLoans(runtime, selectedLoans));
    });
  }
  const renewAllAction = {
    label: t('library.loans.renewAll'),
    onPress: () => requestRenewal(loans),
  };

  return (
    <>
      {loans.length > 0 && (
        <Section title={title} action={action ?? (loans.length > 1 ? renewAllAction : undefined)}>
          <RowGroup>
            {loans.map(loan => (
              <LoanRow
                key={loan.id}
                loan={loan}
                isDueOnClosedDay={isDueOnClosedDay(calendar, loan)}
                isRenewing={isBusy && requestedLoans.some(({ id }) => id === loan.id)}
                onRenew={() => requestRenewal([loan])}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {requestedLoans.length > 0 && !isBusy && (
        <RenewalSheet
          results={results}
          errorCode={errorCode}
          onClose={() => setRequestedLoans([])}
        />
      )}
    </>
  );
}
