import { termIdSchema } from '@nextbell/contract';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { useSchedule } from '@/features/schedule';
import type { ChoiceProps } from '@/shared/design-system/Chip';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { getNextTermId } from '@/shared/schedule/calendar';
import { defineRecord } from '@/shared/storage/record';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { getDefaultPlanningTermId } from '../model/planningTerms';

const planningTermRecord = defineRecord({
  key: 'planningTerm',
  version: 1,
  schema: z.nullable(termIdSchema),
  initialValue: null,
});

/** The term that all planning screens show. `isLoaded` is false until the stored choice is read. */
export function useTermChoice(): { termChoice: ChoiceProps<string>; isLoaded: boolean } {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const schedule = useSchedule();
  const today = useToday();
  const entry = useRecordEntry(planningTermRecord);
  const nextTermId = getNextTermId(schedule.termId);
  const options = [
    { value: schedule.termId, label: t('offerings.term.current', { term: schedule.termId }) },
    { value: nextTermId, label: t('offerings.term.next', { term: nextTermId }) },
  ];
  return {
    isLoaded: entry !== undefined,
    termChoice: {
      label: t('offerings.term.label'),
      options,
      value:
        options.find(option => option.value === entry?.value)?.value ??
        getDefaultPlanningTermId(schedule, today),
      onChange: termId => void records.cache(planningTermRecord, termId),
    },
  };
}
