import type { LookupEntry } from '@nextbell/contract/lookups';
import { useState, type ReactNode } from 'react';
import { getClassesQuery, profileQuery } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { ChipGroup } from '@/shared/design-system/Chip';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Schedule } from '@/shared/schedule/types';
import { useRecord } from '@/shared/storage/useRecord';
import type { TimetableKind } from '../data/lookupQueries';
import { LookupTimetable } from './LookupTimetable';

/** Opens on the student's own class if the unit has it. */
function UnitTimetables({ schedule, unitId }: { schedule: Schedule; unitId: string }): ReactNode {
  const { t } = useTranslation();
  const result = useCachedQuery(getClassesQuery(schedule.termId, unitId));
  const ownClassName = useRecord(profileQuery.record)?.className;
  const [selectedId, setSelectedId] = useState<string>();
  const classes = result.data ?? [];
  const classId =
    selectedId ?? (classes.find(({ name }) => name === ownClassName) ?? classes[0])?.id;
  if (classId === undefined) return <QueryState result={result}>{() => null}</QueryState>;
  return (
    <>
      <ChipGroup
        label={t('lookups.kind.class')}
        options={classes.map(({ id, name }) => ({ value: id, label: name }))}
        value={classId}
        onChange={setSelectedId}
      />
      <LookupTimetable schedule={schedule} kind="class" id={classId} />
    </>
  );
}

interface LookupPageProps {
  schedule: Schedule;
  kind: TimetableKind;
  entry: LookupEntry;
}

export function LookupPage({ schedule, kind, entry }: LookupPageProps): ReactNode {
  return (
    <Screen title={entry.name} isRefreshable>
      {kind === 'class' ? (
        <UnitTimetables key={entry.id} schedule={schedule} unitId={entry.id} />
      ) : (
        <LookupTimetable schedule={schedule} kind={kind} id={entry.id} />
      )}
    </Screen>
  );
}
