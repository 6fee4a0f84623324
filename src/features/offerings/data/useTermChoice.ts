import { termIdSchema } from '@nextbell/contract';
import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useEffect } from 'react';
import * as z from 'zod/mini';
import { useSchedule } from '@/features/schedule';
import type { ChoiceProps } from '@/shared/design-system/Chip';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { getNextTermId } from '@/shared/schedule/calendar';
import { useTermParam } from '@/shared/schedule/useTermParam';
import { defineRecord } from '@/shared/storage/record';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { getDefaultPlanningTermId } from '../model/planningTerms';

const planningTermRecord = defineRecord({
  key: 'planningTerm',
  version: 1,
  schema: z.nullable(termIdSchema),
  initialValue: null,
});

/** Stores the `term` parameter as the choice, then clears it so that later choices apply. */
function useLinkedTermId(): string | undefined {
  const { records } = useRuntime();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const termId = useTermParam();

  useEffect(() => {
    if (!termId) return;
    void records.cache(planningTermRecord, termId);
    navigation.setParams({ term: undefined });
  }, [navigation, records, termId]);

  return termId;
}

/** The term that all planning screens show. `isLoaded` is false until the stored choice is read. */
export function useTermChoice(): { termChoice: ChoiceProps<string>; isLoaded: boolean } {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const schedule = useSchedule();
  const today = useToday();
  const entry = useRecordEntry(planningTermRecord);
  const selectedTermId = useLinkedTermId() ?? entry?.value;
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
        options.find(option => option.value === selectedTermId)?.value ??
        getDefaultPlanningTermId(schedule, today),
      onChange: termId => void records.cache(planningTermRecord, termId),
    },
  };
}
