import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ScheduleRefresh } from '@/features/schedule';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { useSubmission } from '@/shared/api/useSubmission';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { FieldError } from '@/shared/design-system/TextField';
import { runAction } from '@/shared/design-system/toast';
import { SECTION_GAP } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Schedule } from '@/shared/schedule/types';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { saveDraft } from '../data/leaveState';
import { getLeaveQuery } from '../data/queries';
import { sendDraft, type SendReport } from '../data/sendDraft';
import { validateDraft, type LeaveDay, type LeaveDraft } from '../model/draft';
import { formatDateList } from '../model/format';
import { HandoverPanel } from './HandoverPanel';
import { LeaveFields } from './LeaveFields';
import { ReportCard } from './ReportCard';
import { TeacherMessages } from './TeacherMessages';

function SentState({ days }: { days: LeaveDay[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="checkmark-outline"
      title={t('leave.report.sent')}
      message={t('leave.report.awaitingApproval', { dates: formatDateList(days) })}
      // Replaces the form if the Leave screen is not below it.
      action={{
        label: t('leave.report.seeRequests'),
        onPress: () => navigation.dispatch(StackActions.popTo('leave')),
      }}
    />
  );
}

/** Saves every change as a draft, so that leaving the screen loses nothing. */
export function LeaveForm({
  schedule,
  initialDraft,
}: {
  schedule: Schedule;
  initialDraft: LeaveDraft;
}): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isHandover = useCachedQuery(getLeaveQuery(schedule.termId)).data?.isInMenu === false;
  const [draft, setDraft] = useState(initialDraft);
  // A file picker resolves long after the render that opened it, so changes apply to this copy.
  const latestDraft = useRef(draft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [report, setReport] = useState<SendReport | null>(null);
  const { isBusy, errorCode, submit } = useSubmission();
  const errors = validateDraft(draft, { isHandover });
  const showsHandover = isHandover && isSubmitted && errors.length === 0;

  function showDraft(nextDraft: LeaveDraft): void {
    latestDraft.current = nextDraft;
    setDraft(nextDraft);
  }

  function changeDraft(changes: Partial<LeaveDraft>): void {
    showDraft({ ...latestDraft.current, ...changes });
    runAction(saveDraft(runtime, latestDraft.current));
  }

  async function submitDraft(): Promise<void> {
    setIsSubmitted(true);
    if (errors.length > 0) return;
    Keyboard.dismiss();
    if (isHandover) return saveDraft(runtime, draft);
    const nextReport = await sendDraft(runtime, draft);
    setReport(nextReport);
    if (nextReport.remainingDraft) showDraft(nextReport.remainingDraft);
  }

  if (report && !report.remainingDraft) return <SentState days={report.sentDays} />;
  return (
    <Column gap={SECTION_GAP} style={{ pointerEvents: isBusy ? 'box-only' : 'auto' }}>
      <ScheduleRefresh schedule={schedule} />
      {isHandover && (
        <Banner
          tone="blue"
          icon="open-outline"
          title={t('leave.handover.title')}
          message={t('leave.handover.message')}
        />
      )}
      {draft.replaces && (
        <Banner
          tone="orange"
          icon="swap-horizontal-outline"
          title={t('leave.form.editTitle')}
          message={t('leave.form.editMessage')}
        />
      )}
      <LeaveFields
        schedule={schedule}
        draft={draft}
        errors={isSubmitted ? errors : []}
        isHandover={isHandover}
        onChange={changeDraft}
      />
      <Deferred>
        {report && !isHandover && <ReportCard report={report} />}
        {report?.refusals.some(({ cause }) => cause === 'school') && <TranslationNotice />}
        {errorCode && <Banner tone="red" title={t(`errors.${errorCode}`)} />}
        {showsHandover ? (
          <HandoverPanel schedule={schedule} draft={draft} />
        ) : (
          <Column gap={8}>
            {isSubmitted && errors.length > 0 && <FieldError message={t('leave.error.summary')} />}
            <Button
              label={t(isHandover ? 'leave.handover.prepare' : 'leave.form.send')}
              isBusy={isBusy}
              onPress={() => submit(submitDraft)}
            />
            <Text variant="caption" color="quiet" align="center">
              {t(
                draft.days.length > 1 && !isHandover
                  ? 'leave.form.oneRequestPerDay'
                  : 'leave.form.autosave',
              )}
            </Text>
          </Column>
        )}
        {(showsHandover || report) && <TeacherMessages schedule={schedule} draft={draft} />}
      </Deferred>
    </Column>
  );
}
