import { HOUR_MS, toSchoolDate } from '@nextbell/contract';
import { getGradesCall } from '@nextbell/contract/grades';
import { profileQuery } from '@/features/schedule';
import { defineQueryRecord, type Query } from '@/shared/api/query';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { getEarliestEntryYear } from '../model/entryYear';
import { gradeHistorySchema, mergeGradeReport, type GradeHistory } from '../model/gradeHistory';
import { getTermYear } from '../model/terms';

const gradeHistoryRecord = defineQueryRecord('grades', gradeHistorySchema);

async function fetchGradeHistory(
  { api, campusData, device, records }: Runtime,
  { includesClosedTerms = false } = {},
): Promise<GradeHistory> {
  const { history, profile } = await records.loadAll({
    history: gradeHistoryRecord,
    profile: profileQuery.record,
  });
  const today = toSchoolDate(device.clock.getNow());
  const currentYear = getTermYear(campusData.getOfficialTermId(today));
  const closedTerms = history?.terms.filter(term => term.isClosed) ?? [];
  const report = await api.call(getGradesCall, {
    today,
    firstYear: getEarliestEntryYear(profile?.className ?? '', currentYear),
    closedTermIds: includesClosedTerms ? [] : closedTerms.map(term => term.termId),
  });
  return mergeGradeReport(history, report, device.clock.getNow());
}

export const gradesQuery: Query<GradeHistory> = {
  record: gradeHistoryRecord,
  fetch: fetchGradeHistory,
  staleTimeMs: HOUR_MS,
};

/** For a mark that the school corrected after its term was closed. */
export async function reloadAllTerms(runtime: Runtime): Promise<void> {
  const history = await fetchGradeHistory(runtime, { includesClosedTerms: true });
  await runtime.records.cache(gradeHistoryRecord, history);
}
