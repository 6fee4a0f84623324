import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { Section } from '@/shared/design-system/Section';
import { Sheet } from '@/shared/design-system/Sheet';
import { CheckRow } from '@/shared/design-system/ToggleRows';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName } from '@/shared/schedule/format';
import type { ScheduledCourse } from '@/shared/schedule/types';
import type { Task } from '@/shared/sync';

const MAX_TASK_COUNT = 30;

export interface SubjectChoice {
  courseId?: string;
  taskId?: string;
}

interface SubjectSheetProps {
  courses: readonly ScheduledCourse[];
  /** Soonest first. */
  tasks: readonly Task[];
  value: SubjectChoice;
  onChange: (value: SubjectChoice) => void;
  onClose: () => void;
}

export function SubjectSheet({
  courses,
  tasks,
  value,
  onChange,
  onClose,
}: SubjectSheetProps): ReactNode {
  const { t } = useTranslation();

  function renderChoices(closeSheet: () => void): ReactNode {
    function selectSubject(choice: SubjectChoice): void {
      onChange(choice);
      closeSheet();
    }

    return (
      <>
        <RowGroup role="radiogroup" aria-label={t('timer.subject')}>
          <CheckRow
            role="radio"
            icon="library-outline"
            tone="neutral"
            title={t('timer.generalStudy')}
            isChecked={!value.courseId && !value.taskId}
            onChange={() => selectSubject({})}
          />
          {courses.map(course => (
            <CheckRow
              key={course.id}
              role="radio"
              icon="book-outline"
              tone={course.tone}
              title={formatCourseName(course)}
              isChecked={value.courseId === course.id}
              onChange={() => selectSubject({ courseId: course.id })}
            />
          ))}
        </RowGroup>
        {tasks.length > 0 && (
          <Section title={t('timer.tasks')}>
            <RowGroup role="radiogroup" aria-label={t('timer.tasks')}>
              {tasks.slice(0, MAX_TASK_COUNT).map(task => (
                <CheckRow
                  key={task.id}
                  role="radio"
                  icon="checkbox-outline"
                  tone={courses.find(({ id }) => id === task.courseId)?.tone ?? 'neutral'}
                  title={task.title}
                  isChecked={value.taskId === task.id}
                  onChange={() => selectSubject({ taskId: task.id })}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </>
    );
  }

  return (
    <Sheet title={t('timer.subject')} onClose={onClose}>
      {renderChoices}
    </Sheet>
  );
}
