import { t } from 'i18next';
import type { WeekGridBlock } from '@/shared/design-system/WeekGrid';
import { listClashingCourses } from '@/shared/schedule/clashes';
import { formatCourseName } from '@/shared/schedule/format';
import type { Plan, PlannedCourse } from './plan';

/** One block per slot. Both sides of a clash are marked. */
export function buildPlanBlocks(
  plan: Plan,
  onOpenCourse: (course: PlannedCourse) => void,
): WeekGridBlock[] {
  return plan.courses.flatMap(course => {
    const enrolledCourse = plan.schedule.courses.find(({ id }) => id === course.id);
    return course.slots.map((slot, index): WeekGridBlock => ({
      ...slot,
      id: `${course.id}/${index}`,
      title: formatCourseName(course),
      caption: enrolledCourse ? slot.rooms[0]?.label : t('offerings.trial.caption'),
      tone: enrolledCourse?.tone ?? 'neutral',
      isDashed: !enrolledCourse,
      isClashing: listClashingCourses({ id: course.id, slots: [slot] }, plan.courses).length > 0,
      onPress: () => onOpenCourse(course),
    }));
  });
}
