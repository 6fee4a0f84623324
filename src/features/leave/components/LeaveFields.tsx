import type { SchoolDate } from '@nextbell/contract';
import { LEAVE_TYPES, MAX_REASON_LENGTH } from '@nextbell/contract/leave';
import { sumBy } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { Column } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Segments } from '@/shared/design-system/Segments';
import { FieldError, TextField } from '@/shared/design-system/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import type { Schedule } from '@/shared/schedule/types';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import type { DraftError, LeaveDraft } from '../model/draft';
import { changeRange } from '../model/initialDraft';
import { AttachmentField } from './AttachmentField';
import { PeriodPicker } from './PeriodPicker';
import { SchoolOptionRow } from './SchoolOptionRow';

interface LeaveFieldsProps {
  schedule: Schedule;
  draft: LeaveDraft;
  errors: DraftError[];
  isHandover: boolean;
  onChange: (changes: Partial<LeaveDraft>) => void;
}

export function LeaveFields({
  schedule,
  draft,
  errors,
  isHandover,
  onChange,
}: LeaveFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isOpening = useIsScreenOpening();
  const [initialReason] = useState(draft.reason);
  const { type, startDate, endDate } = draft;
  const hasSchoolOptions = !isHandover && (type === 'official' || type === 'other');

  function getErrorMessage(...candidates: DraftError[]): string | undefined {
    const error = candidates.find(candidate => errors.includes(candidate));
    return error && t(`leave.error.${error}`, { max: MAX_REASON_LENGTH });
  }

  function changeStartDate(date: SchoolDate): void {
    const keepsEndDate = startDate < endDate && date <= endDate;
    onChange(
      changeRange(schedule, draft, { startDate: date, endDate: keepsEndDate ? endDate : date }),
    );
  }

  function changeEndDate(date: SchoolDate): void {
    onChange(
      changeRange(schedule, draft, {
        startDate: date < startDate ? date : startDate,
        endDate: date,
      }),
    );
  }

  return (
    <>
      <Column gap={12}>
        <Segments
          label={t('leave.form.type')}
          options={LEAVE_TYPES.map(value => ({ value, label: t(`leave.type.${value}`) }))}
          value={type}
          onChange={value => onChange({ type: value })}
        />
        {hasSchoolOptions && (
          <SchoolOptionRow
            field={type === 'official' ? 'officialGround' : 'otherKindLabel'}
            draft={draft}
            onChange={onChange}
          />
        )}
        <FieldError message={getErrorMessage('noKind', 'noGround')} />
        {hasSchoolOptions && <TranslationNotice />}
        <RowGroup>
          <DateTimeRow
            mode="date"
            label={t('leave.form.firstDay')}
            value={startDate}
            onChange={changeStartDate}
          />
          {!isOpening && (
            <DateTimeRow
              mode="date"
              label={t('leave.form.lastDay')}
              value={endDate}
              onChange={changeEndDate}
            />
          )}
        </RowGroup>
      </Column>
      <Deferred>
        <Section
          title={t('leave.form.periods')}
          detail={t('leave.periodCount', { count: sumBy(draft.days, day => day.periods.length) })}
        >
          <PeriodPicker schedule={schedule} draft={draft} onChange={days => onChange({ days })} />
          <FieldError message={getErrorMessage('noPeriods')} />
        </Section>
        <TextField
          multiline
          label={t('leave.form.reason')}
          defaultValue={initialReason}
          error={getErrorMessage('noReason', 'reasonTooLong', 'reasonHasLink')}
          onChangeText={reason => onChange({ reason })}
        />
        <Section title={t('leave.attachment.title')}>
          <AttachmentField
            attachment={draft.attachment}
            onChange={attachment => onChange({ attachment })}
          />
          <FieldError message={getErrorMessage('noAttachment')} />
        </Section>
      </Deferred>
    </>
  );
}
