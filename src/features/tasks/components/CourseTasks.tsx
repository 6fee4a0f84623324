import type { ReactNode } from 'react';
import { useUpcomingExams } from '@/features/exams';
import { useSchedule } from '@/features/schedule';
import { SyncBanner } from '@/features/sync';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Section } from '@/shared/design-system/Section';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useNow } from '@/shared/runtime/useNow';
import type { ScheduledCourse } from '@/shared/schedule/types';
import { taskCollection, useSyncedItems } from '@/shared/sync';
import { buildAgenda } from '../model/agenda';
import { AgendaRow } from './AgendaRow';

export function CourseTasks({ course }: { course: ScheduledCourse }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const now = useNow();
  const tasks = useSyncedItems(taskCollection)?.filter(task => task.courseId === course.id);
  const exams = useUpcomingExams(schedule).filter(exam => exam.course?.id === course.id);
  if (!tasks) return <SkeletonRows />;

  const groups = [...buildAgenda(tasks, exams, 'all', now), ...buildAgenda(tasks, [], 'done', now)];
  const addAction = {
    label: t('tasks.add'),
    onPress: () => navigate('taskForm', { courseId: course.id }),
  };

  return (
    <>
      <SyncBanner />
      {tasks.length === 0 ? (
        <EmptyState
          icon="checkbox-outline"
          tone={course.tone}
          title={t('tasks.empty.course.title')}
          message={t('tasks.empty.course.message')}
          action={addAction}
        />
      ) : (
        <Button variant="secondary" icon="add" {...addAction} />
      )}
      {groups.map(({ id, entries }) => (
        <Section key={id} title={t(`tasks.groups.${id}`)}>
          <RowGroup>
            {entries.map(entry => (
              <AgendaRow key={entry.id} entry={entry} schedule={schedule} now={now} isSwipeable />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
