import { countDaysBetween, toClockTime, toSchoolDate, type Instant } from '@nextbell/contract';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatExamOrigin,
  formatExamTime,
  formatExamTitle,
  removeExam,
  type Exam,
} from '@/features/exams';
import { Badge } from '@/shared/design-system/Badge';
import { Icon } from '@/shared/design-system/Icon';
import { IconButton } from '@/shared/design-system/IconButton';
import { Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { runAction } from '@/shared/design-system/toast';
import { Touchable } from '@/shared/design-system/Touchable';
import { Draggable } from '@/shared/drag-drop/Draggable';
import { formatDateTime, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Schedule } from '@/shared/schedule/types';
import type { Task } from '@/shared/sync';
import { deleteTask, toggleTask } from '../data/tasks';
import type { AgendaEntry } from '../model/agenda';
import { formatTaskCourse } from '../model/format';
import { AgendaRowLayout } from './AgendaRowLayout';

function TaskStatus({ task, now }: { task: Task; now: Instant }): ReactNode {
  const { t } = useTranslation();
  if (task.due < now) {
    const count = countDaysBetween(toSchoolDate(task.due), toSchoolDate(now));
    return (
      <Badge tone="red" label={count > 0 ? t('tasks.daysLate', { count }) : t('tasks.late')} />
    );
  }
  const count = task.reminders.filter(time => time > now).length;
  if (count === 0) return null;
  return (
    <Row gap={2} role="img" aria-label={t('tasks.reminders.count', { count })}>
      <Icon name="notifications-outline" size={14} color="quiet" />
      <Text variant="caption" color="quiet">
        {count}
      </Text>
    </Row>
  );
}

interface RowProps {
  schedule: Schedule;
  now: Instant;
  isSwipeable: boolean;
  /** Makes an open task draggable, and adds the button that does the same. */
  onMove?: (task: Task) => void;
}

const TaskRow = memo(function TaskRow({
  task,
  schedule,
  now,
  isSwipeable,
  onMove,
}: RowProps & { task: Task }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigate = useNavigate();
  const styles = useStyles();
  const today = toSchoolDate(now);
  const isDone = task.state === 'done';
  const dueText =
    toSchoolDate(task.due) === today ? toClockTime(task.due) : formatDateTime(task.due, today);
  const handleToggle = (): void => runAction(toggleTask(runtime, task));

  const renderRow = (isDragging: boolean): ReactNode => (
    <AgendaRowLayout
      leading={
        <Touchable
          role="checkbox"
          aria-label={task.title}
          aria-checked={isDone}
          disabled={isDragging}
          hasHaptics
          onPress={handleToggle}
          style={styles.leading}
        >
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isDone ? 'accent' : 'quiet'}
          />
        </Touchable>
      }
      title={task.title}
      subtitle={joinDetails(formatTaskCourse(schedule, task), dueText)}
      trailing={!isDone && <TaskStatus task={task} now={now} />}
      accessory={
        onMove &&
        !isDone && (
          <IconButton
            icon="calendar-outline"
            color="quiet"
            label={t('tablet.tasks.move', { title: task.title })}
            onPress={() => {
              if (!isDragging) onMove(task);
            }}
          />
        )
      }
      isDone={isDone}
      isDisabled={isDragging}
      isSwipeable={isSwipeable}
      leadingAction={{
        label: t(isDone ? 'tasks.reopen' : 'common.done'),
        icon: isDone ? 'arrow-undo-outline' : 'checkmark',
        tone: 'accent',
        onTrigger: handleToggle,
      }}
      onDelete={() => runAction(deleteTask(runtime, task))}
      onPress={() => navigate('taskForm', { id: task.id })}
    />
  );

  return (
    <Draggable
      isEnabled={onMove !== undefined && !isDone}
      item={{
        kind: 'task',
        id: task.id,
        label: task.title,
        icon: 'checkbox-outline',
        tone: 'accent',
      }}
    >
      {renderRow}
    </Draggable>
  );
});

const ExamRow = memo(function ExamRow({
  exam,
  now,
  isSwipeable,
}: RowProps & { exam: Exam }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigate = useNavigate();
  const styles = useStyles();
  return (
    <AgendaRowLayout
      leading={
        <View style={styles.leading}>
          <Icon name="create-outline" size={22} color={exam.course?.tone ?? 'orange'} />
        </View>
      }
      title={formatExamTitle(exam)}
      subtitle={joinDetails(
        formatExamTime(exam, toSchoolDate(now)),
        formatExamOrigin(exam) ?? exam.room,
      )}
      trailing={<Badge tone="orange" label={t('exams.kind.other')} />}
      isSwipeable={isSwipeable}
      onDelete={() => runAction(removeExam(runtime, exam))}
      onPress={() => navigate('examForm', { id: exam.id })}
    />
  );
});

export function AgendaRow({ entry, ...rowProps }: RowProps & { entry: AgendaEntry }): ReactNode {
  return entry.kind === 'task' ? (
    <TaskRow task={entry.task} {...rowProps} />
  ) : (
    <ExamRow exam={entry.exam} {...rowProps} />
  );
}

const useStyles = createStyles(() => ({
  leading: { width: 50, paddingLeft: 4, alignItems: 'center', justifyContent: 'center' },
}));
