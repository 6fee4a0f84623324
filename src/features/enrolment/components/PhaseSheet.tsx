import { addDays, toClockTime, toInstant, toSchoolDate, type Instant } from '@nextbell/contract';
import { PHASE_KINDS, type EnrolmentPhase } from '@nextbell/contract/enrolment';
import { useState, type ReactNode } from 'react';
import { useSubmission } from '@/shared/api/useSubmission';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { ChipGroup } from '@/shared/design-system/Chip';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { Sheet } from '@/shared/design-system/Sheet';
import { FieldError } from '@/shared/design-system/TextField';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { createItemId, useSavedItems } from '@/shared/sync';
import { ownPhaseKind } from '../data/queries';
import { validatePhase, type Phase } from '../model/phases';

function createDefaultPhase(now: Instant): EnrolmentPhase {
  const tomorrow = addDays(toSchoolDate(now), 1);
  return {
    kind: 'first',
    start: toInstant(tomorrow, '09:00'),
    end: toInstant(addDays(tomorrow, 2), '17:00'),
  };
}

interface BoundaryRowsProps {
  boundary: 'start' | 'end';
  value: Instant;
  onChange: (value: Instant) => void;
}

function BoundaryRows({ boundary, value, onChange }: BoundaryRowsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <DateTimeRow
        mode="date"
        label={t(`enrolment.form.${boundary}Date`)}
        value={toSchoolDate(value)}
        onChange={date => onChange(toInstant(date, toClockTime(value)))}
      />
      <DateTimeRow
        mode="time"
        label={t(`enrolment.form.${boundary}Time`)}
        value={toClockTime(value)}
        onChange={time => onChange(toInstant(toSchoolDate(value), time))}
      />
    </RowGroup>
  );
}

/** Edits `phase`, or adds a new one if it is null. */
export function PhaseSheet({
  phase,
  onClose,
}: {
  phase: Phase | null;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useRuntime().device;
  const now = useNow();
  const { save, remove } = useSavedItems(ownPhaseKind);
  const { isBusy, errorCode, submit } = useSubmission();
  const [initialDraft] = useState(() => phase ?? createDefaultPhase(now));
  const [draft, setDraft] = useState(initialDraft);
  const validationError = validatePhase(draft, now);

  function savePhase(closeSheet: () => void): void {
    if (validationError) return;
    submit(async () => {
      await notifier.requestPermission();
      await save(phase?.id ?? createItemId(), draft);
      closeSheet();
    });
  }

  return (
    <Sheet
      title={t('enrolment.form.title')}
      hasUnsavedInput={draft !== initialDraft}
      onClose={onClose}
    >
      {closeSheet => (
        <>
          <ChipGroup
            label={t('enrolment.phases')}
            options={PHASE_KINDS.map(value => ({ value, label: t(`enrolment.phase.${value}`) }))}
            value={draft.kind}
            onChange={kind => setDraft({ ...draft, kind })}
          />
          <BoundaryRows
            boundary="start"
            value={draft.start}
            onChange={start => setDraft({ ...draft, start })}
          />
          <BoundaryRows
            boundary="end"
            value={draft.end}
            onChange={end => setDraft({ ...draft, end })}
          />
          {validationError && <FieldError message={t(`enrolment.form.${validationError}`)} />}
          {errorCode && <FieldError message={t(`errors.${errorCode}`)} />}
          <Button label={t('common.save')} isBusy={isBusy} onPress={() => savePhase(closeSheet)} />
          {phase && (
            <Button
              variant="danger"
              label={t('common.delete')}
              onPress={() =>
                runAction(remove(phase.id).then(closeSheet), {
                  message: t('enrolment.form.deleted'),
                  undo: () => save(phase.id, phase),
                })
              }
            />
          )}
        </>
      )}
    </Sheet>
  );
}
