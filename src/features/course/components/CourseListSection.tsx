import type { ReactNode } from 'react';
import { formatSlots } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useStagedItems } from '@/shared/runtime/useStagedItems';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';

interface CourseListSectionProps {
  title: string;
  schedule: Schedule;
  courses: ScheduledCourse[];
}

/** Links to each course's screen. Renders nothing if `courses` is empty. */
export function CourseListSection({ title, schedule, courses }: CourseListSectionProps): ReactNode {
  const navigate = useNavigate();
  const stagedCourses = useStagedItems(courses, 1);
  if (courses.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {stagedCourses.map(course => (
          <ListRow
            key={course.id}
            icon="book-outline"
            tone={course.tone}
            title={formatCourseName(course)}
            subtitle={formatSlots(schedule, course.slots)}
            onPress={() => navigate('course', { id: course.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
