import type { LeaveRefusal, LeaveRequest } from '@nextbell/contract/leave';
import { useState, type ReactNode } from 'react';
import { formatPeriods } from '@/features/attendance';
import { useSubmission } from '@/shared/api/useSubmission';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { Card } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column } from '@/shared/design-system/Layout';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { withdrawRequest } from '../data/schoolWrites';
import { useKindName, useRefusalText } from '../data/useDisplayTexts';
import { formatLeaveDates } from '../model/format';
import type { DetailedRequest } from '../model/requests';
import { ApprovalTimeline } from './ApprovalTimeline';

function RefusalBanner({ refusal }: { refusal: LeaveRefusal }): ReactNode {
  const { t } = useTranslation();
  const refusalText = useRefusalText(refusal);
  return <Banner tone="red" title={t('leave.withdraw.refused')} message={refusalText} />;
}

function WithdrawalPrompt({
  request,
  onDismiss,
}: {
  request: LeaveRequest;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isBusy, errorCode, submit } = useSubmission();
  const [refusal, setRefusal] = useState<LeaveRefusal | null>(null);

  async function confirmWithdrawal(): Promise<void> {
    const result = await withdrawRequest(runtime, request);
    if (result.outcome === 'refused') setRefusal(result);
    else onDismiss();
  }

  if (refusal) return <RefusalBanner refusal={refusal} />;
  return (
    <Column gap={8}>
      <Text color="soft">{t('leave.withdraw.warning')}</Text>
      {errorCode && <Banner tone="red" title={t(`errors.${errorCode}`)} />}
      <Button
        variant="danger"
        label={t('leave.withdraw.confirm')}
        isBusy={isBusy}
        onPress={() => submit(confirmWithdrawal)}
      />
      {!isBusy && <Button variant="link" label={t('common.cancel')} onPress={onDismiss} />}
    </Column>
  );
}

export function RequestSheet({
  request,
  onClose,
}: {
  request: DetailedRequest;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { campusData } = useRuntime();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const kindName = useKindName(request.kindLabel);
  const periods = request.days.flatMap(day => day.periods);

  function editRequest(): void {
    onClose();
    navigate('leaveForm', {
      edit: request.id,
      term: campusData.getOfficialTermId(request.startDate),
    });
  }

  return (
    <Sheet title={kindName} onClose={onClose}>
      <Column gap={4}>
        <Text variant="strong">
          {joinDetails(formatLeaveDates(request), formatPeriods(periods))}
        </Text>
        <Text color="soft" selectable>
          {request.reason}
        </Text>
        <Footnote>{t('leave.slipNumber', { id: request.id })}</Footnote>
      </Column>
      <Card>
        <ApprovalTimeline request={request} />
      </Card>
      <TranslationNotice />
      {isWithdrawing && (
        <WithdrawalPrompt request={request} onDismiss={() => setIsWithdrawing(false)} />
      )}
      {request.canWithdraw && !isWithdrawing && (
        <Column gap={8}>
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('common.edit')}
            onPress={editRequest}
          />
          <Button
            variant="danger"
            label={t('leave.withdraw.action')}
            onPress={() => setIsWithdrawing(true)}
          />
        </Column>
      )}
    </Sheet>
  );
}
