import type { SchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { RADIUS } from '@/shared/design-system/tokens';
import { DropTarget } from '@/shared/drag-drop/DropTarget';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { moveTask, useOpenTasks } from '../data/tasks';
import { DueCalendar } from './DueCalendar';

export function DueDatePane(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openTasks = useOpenTasks();

  function handleDrop(taskId: string, date: SchoolDate): void {
    const task = openTasks.find(({ id }) => id === taskId);
    if (task) runAction(moveTask(runtime, task, date));
  }

  return (
    <Section title={t('tablet.tasks.calendar')}>
      <DueCalendar
        renderDay={({ date, label, content }) => (
          <DropTarget
            accessible
            role="group"
            aria-label={label}
            kind="task"
            radius={RADIUS.field}
            onDrop={taskId => handleDrop(taskId, date)}
          >
            {content}
          </DropTarget>
        )}
      />
      <Text variant="caption" color="quiet">
        {t('tablet.tasks.hint')}
      </Text>
    </Section>
  );
}
