import { t } from 'i18next';
import { listRecentTermIds } from '@/shared/schedule/calendar';
import type { LocalData } from '@/shared/schedule/contribution';
import { combineItemSources, defineItemSource } from '@/shared/schedule/itemSource';
import type { Schedule } from '@/shared/schedule/types';
import type { RecordDefinition } from '@/shared/storage/record';
import {
  getCustomizationsRecord,
  getMeetingChangesRecord,
  getPickedCoursesRecord,
} from './records';

const ownEntrySource = defineItemSource(
  ({ termId }) => listRecentTermIds(termId).map(getCustomizationsRecord),
  (customizationsPerTerm): LocalData[] => {
    const entries = customizationsPerTerm.flatMap(({ ownEntries }) => ownEntries);
    const label = t('schedule.ownEntry.count', { count: entries.length });
    return entries.length > 0 ? [{ key: 'timetableEntries', label, value: entries }] : [];
  },
);

function listEditRecords({ termId }: Schedule): RecordDefinition<unknown>[] {
  return listRecentTermIds(termId).flatMap(id => [
    getCustomizationsRecord(id),
    getMeetingChangesRecord(id),
    getPickedCoursesRecord(id),
  ]);
}

const editSource = defineItemSource(listEditRecords, (values: unknown[], schedule): LocalData[] => {
  const edits = listEditRecords(schedule).flatMap(({ key, initialValue }, index) =>
    values[index] === initialValue ? [] : [[key, values[index]]],
  );
  const label = t('schedule.localEdits');
  return edits.length > 0
    ? [{ key: 'timetableEdits', label, value: Object.fromEntries(edits) }]
    : [];
});

export const scheduleLocalDataSource = combineItemSources([ownEntrySource, editSource]);
