import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { SendReport } from '../data/sendDraft';
import { useRefusalText } from '../data/useDisplayTexts';
import { formatDateList } from '../model/format';

function RefusalRow({ refusal }: { refusal: SendReport['refusals'][number] }): ReactNode {
  const { t } = useTranslation();
  const refusalText = useRefusalText(refusal);
  return (
    <ListRow
      icon="close-outline"
      tone="red"
      title={t('leave.report.refused', { date: formatDate(refusal.date) })}
      subtitle={refusalText}
    />
  );
}

/** Lists what stands at the school after an attempt that did not send everything. */
export function ReportCard({ report }: { report: SendReport }): ReactNode {
  const { t } = useTranslation();
  const { original, sentDays, refusals, unconfirmedDate, errorCode, remainingDraft } = report;
  return (
    <RowGroup role="alert" aria-live="polite">
      {original && (
        <ListRow
          icon="arrow-undo-outline"
          tone="neutral"
          title={t(`leave.report.original.${original}`)}
        />
      )}
      {sentDays.length > 0 && (
        <ListRow
          icon="checkmark-outline"
          tone="green"
          title={t('leave.report.sent')}
          subtitle={formatDateList(sentDays)}
        />
      )}
      {refusals.map(refusal => (
        <RefusalRow key={refusal.date} refusal={refusal} />
      ))}
      {unconfirmedDate && (
        <ListRow
          icon="help-outline"
          tone="orange"
          title={t('leave.report.unconfirmed', { date: formatDate(unconfirmedDate) })}
          subtitle={t('leave.report.retryHint')}
        />
      )}
      {errorCode && !unconfirmedDate && (
        <ListRow icon="alert-outline" tone="red" title={t(`errors.${errorCode}`)} />
      )}
      {remainingDraft && errorCode !== 'storage-failed' && (
        <ListRow
          icon="create-outline"
          tone="neutral"
          title={t('leave.report.kept')}
          subtitle={formatDateList(remainingDraft.days)}
        />
      )}
    </RowGroup>
  );
}
