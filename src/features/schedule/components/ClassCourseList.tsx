import type { Course } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { runAction } from '@/shared/design-system/toast';
import { CheckRow } from '@/shared/design-system/ToggleRows';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';
import { getClassesQuery, getClassTimetableQuery } from '../data/classQueries';
import { getPickedCoursesRecord } from '../data/records';
import { useSchedule } from '../data/useSchedule';
import { formatSlots } from '../model/formatSlots';

export function PickableCourses({ courses }: { courses: Course[] }): ReactNode {
  const { records } = useRuntime();
  const schedule = useSchedule();
  const pickedRecord = getPickedCoursesRecord(schedule.termId);
  const pickedCourses = useRecord(pickedRecord);
  const names = useTranslatedTexts(courses.map(course => course.name));

  function setPicked(course: Course, isPicked: boolean): void {
    runAction(
      records.update(pickedRecord, current => {
        const otherCourses = current.filter(({ id }) => id !== course.id);
        return isPicked ? [...otherCourses, course] : otherCourses;
      }),
    );
  }

  return (
    <RowGroup>
      {courses.map((course, index) => (
        <CheckRow
          key={course.id}
          title={names[index] ?? course.name}
          subtitle={joinDetails(formatSlots(schedule, course.slots), joinList(course.teachers))}
          isChecked={pickedCourses.some(({ id }) => id === course.id)}
          onChange={isPicked => setPicked(course, isPicked)}
        />
      ))}
    </RowGroup>
  );
}

function ClassCourses({ termId, classId }: { termId: string; classId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryState result={useCachedQuery(getClassTimetableQuery(termId, classId))}>
      {({ courses }) =>
        courses.length > 0 ? (
          <PickableCourses courses={courses} />
        ) : (
          <EmptyState
            icon="albums-outline"
            title={t('schedule.picker.emptyTitle')}
            message={t('schedule.picker.emptyMessage')}
          />
        )
      }
    </QueryState>
  );
}

interface ClassCourseListProps {
  termId: string;
  unitId: string;
  defaultClassName: string;
}

export function ClassCourseList({
  termId,
  unitId,
  defaultClassName,
}: ClassCourseListProps): ReactNode {
  const { t } = useTranslation();
  const result = useCachedQuery(getClassesQuery(termId, unitId));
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
            options={classes.map(({ id, name }) => ({ value: id, label: name }))}
            value={classId}
            onChange={setSelectedClassId}
          />
          {classId !== undefined && <ClassCourses termId={termId} classId={classId} />}
        </>
      )}
    </QueryState>
  );
}
