import { t } from 'i18next';
import type { WeekGridBlock } from '@/shared/design-system/WeekGrid';
import { listClashingCourses } from '@/shared/schedule/clashes';
import { formatCourseName } from '@/shared/schedule/format';
import type { Plan, PlannedCourse } from './plan';

/** One block per slot. Both sides of a trial course's clash are marked. */
export function buildPlanBlocks(
  plan: Plan,
  onOpenCourse: (course: PlannedCourse) => void,
): WeekGridBlock[] {
  const scheduledCourses = [...plan.schedule.courses, ...plan.schedule.ownEntries];
  const trialCourses = plan.courses.filter(
    course => !scheduledCourses.some(({ id }) => id === course.id),
  );
  return plan.courses.flatMap(course => {
    const scheduledCourse = scheduledCourses.find(({ id }) => id === course.id);
    const otherCourses = scheduledCourse ? trialCourses : plan.courses;
    return course.slots.map((slot, index): WeekGridBlock => ({
      ...slot,
      id: `${course.id}/${index}`,
      title: formatCourseName(course),
      caption: scheduledCourse ? slot.rooms[0]?.label : t('offerings.trial.caption'),
      tone: scheduledCourse?.tone ?? 'neutral',
      isDashed: !scheduledCourse,
      isClashing: listClashingCourses({ id: course.id, slots: [slot] }, otherCourses).length > 0,
      onPress: scheduledCourse?.isOwnEntry ? undefined : () => onOpenCourse(course),
    }));
  });
}
