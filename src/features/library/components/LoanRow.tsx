import type { Loan } from '@nextbell/contract/libraryAccount';
import type { ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { Column, Row } from '@/shared/design-system/Layout';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useToday } from '@/shared/runtime/useNow';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { getElapsedFraction } from '../model/account';
import { describeDueDate } from '../model/format';
import { BookCover } from './BookCover';

interface LoanRowProps {
  loan: Loan;
  isDueOnClosedDay: boolean;
  isRenewing: boolean;
  onRenew: () => void;
}

export function LoanRow({ loan, isDueOnClosedDay, isRenewing, onRenew }: LoanRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const isStacked = useIsLargeText();
  const { title, author, dueDate, renewalCount, renewalRefusal } = loan;
  const displayTitle = useTranslatedText(title);
  const { label, tone } = describeDueDate(dueDate, today);
  const renewButton = !renewalRefusal && (
    <Button
      variant="secondary"
      label={t('library.loans.renew')}
      isBusy={isRenewing}
      onPress={onRenew}
    />
  );

  return (
    <Column role="group" aria-label={displayTitle} gap={10} style={styles.row}>
      <Row gap={12}>
        {!isStacked && <BookCover title={title} />}
        <Column isFlexible gap={2}>
          <Text variant="strong">{displayTitle}</Text>
          <Text variant="caption" color="quiet">
            {joinDetails(
              author,
              renewalCount ? t('library.loans.renewalCount', { count: renewalCount }) : null,
            )}
          </Text>
        </Column>
        {!isStacked && renewButton}
      </Row>
      <Column gap={6}>
        <ProgressBar label={label} fraction={getElapsedFraction(loan, today)} tone={tone} />
        <Row wraps justify="space-between">
          <Text variant="caption" color="soft">
            {t('library.loans.dueOn', { date: formatDate(dueDate) })}
          </Text>
          <Text variant="label" color={tone}>
            {label}
          </Text>
        </Row>
        {isDueOnClosedDay && dueDate >= today && (
          <Text variant="label" color="orange">
            {t('library.loans.closedThatDay')}
          </Text>
        )}
        {renewalRefusal && (
          <TranslatedText variant="caption" color="quiet">
            {joinDetails(t('library.loans.notRenewable'), renewalRefusal.reason)}
          </TranslatedText>
        )}
      </Column>
      {isStacked && renewButton}
    </Column>
  );
}

const useStyles = createStyles(() => ({ row: { padding: 16 } }));
