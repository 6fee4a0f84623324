import type { Course, CourseListing } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { runAction } from '@/shared/design-system/toast';
import { CheckRow } from '@/shared/design-system/ToggleRows';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatCourseName } from '@/shared/schedule/format';
import { useRecord } from '@/shared/storage/useRecord';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { getPickedCoursesRecord } from '../data/records';
import { useSchedule } from '../data/useSchedule';
import { formatSlots } from '../model/formatSlots';

function PickableCourseRow({
  course,
  nameEn,
}: {
  course: Course;
  nameEn: string | null;
}): ReactNode {
  const { records } = useRuntime();
  const schedule = useSchedule();
  const pickedRecord = getPickedCoursesRecord(schedule.termId);
  const pickedCourses = useRecord(pickedRecord);
  // Only a name that is still in Chinese is machine-translated.
  const title = useTranslatedText(formatCourseName({ name: course.name, nameEn }));

  function setPicked(isPicked: boolean): void {
    runAction(
      records.update(pickedRecord, current => {
        const otherCourses = current.filter(({ id }) => id !== course.id);
        return isPicked ? [...otherCourses, course] : otherCourses;
      }),
    );
  }

  return (
    <CheckRow
      title={title}
      subtitle={joinDetails(formatSlots(schedule, course.slots), joinList(course.teachers))}
      isChecked={pickedCourses.some(({ id }) => id === course.id)}
      onChange={setPicked}
    />
  );
}

interface PickableCoursesProps {
  courses: Course[];
  /** By course id. Null until they are fetched. */
  listings: Record<string, CourseListing> | null;
}

export function PickableCourses({ courses, listings }: PickableCoursesProps): ReactNode {
  return (
    <RowGroup>
      {courses.map(course => (
        <PickableCourseRow
          key={course.id}
          course={course}
          nameEn={listings?.[course.id]?.nameEn ?? null}
        />
      ))}
    </RowGroup>
  );
}
