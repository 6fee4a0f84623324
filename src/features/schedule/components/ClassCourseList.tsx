import type { Timetable } from '@nextbell/contract';
import type { Unit } from '@nextbell/contract/classes';
import { useState, type ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { isChineseActive } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';
import {
  getClassesQuery,
  getClassListingsQuery,
  getClassTimetableQuery,
} from '../data/classQueries';
import { PickableCourses } from './PickableCourses';

interface ClassCoursesProps {
  timetable: Timetable;
  unit: Unit;
  classId: string;
}

function ClassCourses({ timetable, unit, classId }: ClassCoursesProps): ReactNode {
  const { t } = useTranslation();
  const hasCourses = timetable.courses.length > 0;
  // A failure is not reported, because the courses can be picked without their English names.
  const listings = useCachedQuery(getClassListingsQuery(timetable, unit, classId), {
    isEnabled: hasCourses && !isChineseActive(),
  }).data;

  if (hasCourses) return <PickableCourses courses={timetable.courses} listings={listings} />;
  return (
    <EmptyState
      icon="albums-outline"
      title={t('schedule.picker.emptyTitle')}
      message={t('schedule.picker.emptyMessage')}
    />
  );
}

function ClassTimetable({
  termId,
  unit,
  classId,
}: {
  termId: string;
  unit: Unit;
  classId: string;
}): ReactNode {
  return (
    <QueryState result={useCachedQuery(getClassTimetableQuery(termId, classId))}>
      {timetable => <ClassCourses timetable={timetable} unit={unit} classId={classId} />}
    </QueryState>
  );
}

interface ClassCourseListProps {
  termId: string;
  unit: Unit;
  defaultClassName: string;
}

export function ClassCourseList({
  termId,
  unit,
  defaultClassName,
}: ClassCourseListProps): ReactNode {
  const { t } = useTranslation();
  const result = useCachedQuery(getClassesQuery(termId, unit.id));
  const labels = useTranslatedTexts((result.data ?? []).map(({ name }) => name));
  const [selectedClassId, setSelectedClassId] = useState<string>();
  const defaultClass =
    result.data?.find(({ name }) => name === defaultClassName) ?? result.data?.[0];
  const classId = selectedClassId ?? defaultClass?.id;

  return (
    <QueryState result={result}>
      {classes => (
        <>
          <ChipGroup
            label={t('schedule.picker.class')}
            options={classes.map(({ id, name }, index) => ({
              value: id,
              label: labels[index] ?? name,
            }))}
            value={classId}
            onChange={setSelectedClassId}
          />
          {classId !== undefined && (
            <ClassTimetable termId={termId} unit={unit} classId={classId} />
          )}
        </>
      )}
    </QueryState>
  );
}
