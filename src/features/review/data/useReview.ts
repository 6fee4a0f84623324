import { useMemo, useState } from 'react';
import { useTranscript } from '@/features/grades';
import { libraryAccountQuery, loanHistoryQuery } from '@/features/library';
import { listStudySessions, studyHistoryRecords } from '@/features/timer';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Schedule } from '@/shared/schedule/types';
import { useRecord, useRecords } from '@/shared/storage/useRecord';
import { taskCollection, useSyncedItems } from '@/shared/sync';
import { buildReview } from '../model/buildReview';
import type { ReviewCard } from '../model/types';

export function useReview(
  schedule: Schedule,
  includesGrades: boolean,
): { cards: ReviewCard[]; hasGrades: boolean | undefined } {
  const { clock } = useRuntime().device;
  // Fixed while the screen is open, so that figures do not change during an export.
  const [now] = useState(() => clock.getNow());
  const studyHistory = useRecords(studyHistoryRecords);
  const tasks = useSyncedItems(taskCollection);
  const libraryAccount = useRecord(libraryAccountQuery.record);
  // The review never starts a library sign-in for a student who has not connected the library.
  const loanHistory = useCachedQuery(loanHistoryQuery, { isEnabled: libraryAccount !== null }).data;
  const transcript = useTranscript().data;
  const termGrades = transcript?.terms.find(term => term.termId === schedule.termId) ?? null;

  const cards = useMemo(
    () =>
      buildReview(
        {
          schedule,
          sessions: listStudySessions(studyHistory, now),
          tasks: tasks ?? [],
          loans: [...(libraryAccount?.loans ?? []), ...(loanHistory?.items ?? [])],
          grades: includesGrades ? termGrades : null,
        },
        now,
      ),
    [schedule, studyHistory, tasks, libraryAccount, loanHistory, includesGrades, termGrades, now],
  );
  const hasScores = termGrades?.attempts.some(attempt => attempt.final.score !== null) ?? false;
  // `hasGrades` is undefined while no transcript is cached.
  return { cards, hasGrades: transcript ? hasScores : undefined };
}
