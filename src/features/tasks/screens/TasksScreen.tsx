import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { refreshSyllabuses, useUpcomingExams } from '@/features/exams';
import { useSchedule } from '@/features/schedule';
import { SyncBanner } from '@/features/sync';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { IconButton } from '@/shared/design-system/IconButton';
import { SectionListScreen } from '@/shared/design-system/SectionListScreen';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { TabHeader } from '@/shared/design-system/TabHeader';
import { useWindowLayout } from '@/shared/design-system/useWindowLayout';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DestinationRows } from '@/shared/navigation/DestinationRows';
import { destinations } from '@/shared/navigation/destinations';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { createOnDemandComponent } from '@/shared/runtime/onDemandComponent';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { taskCollection, useSyncedItems, type Task } from '@/shared/sync';
import { AgendaRow } from '../components/AgendaRow';
import { AGENDA_FILTERS, buildAgenda, type AgendaFilter } from '../model/agenda';

const DueDatePane = createOnDemandComponent(
  async () => (await import('../components/DueDatePane')).DueDatePane,
);
const MoveTaskSheet = createOnDemandComponent(
  async () => (await import('../components/MoveTaskSheet')).MoveTaskSheet,
);

const HEADER_DESTINATION_IDS = ['notes', 'timer', 'deadlines'] as const;

const EMPTY_STATES = {
  all: { icon: 'checkmark-done-outline', textKey: 'tasks.empty.open' },
  assignments: { icon: 'checkmark-done-outline', textKey: 'tasks.empty.open' },
  exams: { icon: 'create-outline', textKey: 'exams.empty' },
  done: { icon: 'archive-outline', textKey: 'tasks.empty.done' },
} as const;

export function TasksScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const now = useNow();
  const tasks = useSyncedItems(taskCollection);
  const exams = useUpcomingExams(schedule);
  const [filter, setFilter] = useState<AgendaFilter>('all');
  const [movingTask, setMovingTask] = useState<Task | null>(null);
  const { hasTwoColumns } = useWindowLayout();
  useEffect(() => void refreshSyllabuses(runtime), [runtime]);

  const groups = useMemo(
    () => buildAgenda(tasks ?? [], exams, filter, now),
    [tasks, exams, filter, now],
  );
  const openTasks = tasks?.filter(task => task.state === 'open') ?? [];
  const overdueCount = openTasks.filter(task => task.due < now).length;
  const isEmpty = filter === 'all' ? openTasks.length === 0 : groups.length === 0;
  const { icon, textKey } = EMPTY_STATES[filter];

  function addEntry(): void {
    // A new task would not appear among the completed ones.
    if (filter === 'done') setFilter('all');
    navigate(filter === 'exams' ? 'examForm' : 'taskForm');
  }

  const header = (
    <>
      <TabHeader
        title={t('tasks.title')}
        subtitle={joinDetails(
          t('tasks.openCount', { count: openTasks.length }),
          overdueCount > 0 && t('tasks.overdueCount', { count: overdueCount }),
        )}
      >
        {HEADER_DESTINATION_IDS.map(id => (
          <IconButton
            key={id}
            isRaised
            icon={destinations[id].icon}
            label={t(destinations[id].titleKey)}
            onPress={() => navigate(id)}
          />
        ))}
      </TabHeader>
      <ChipGroup
        label={t('tasks.filterLabel')}
        options={AGENDA_FILTERS.map(value => ({ value, label: t(`tasks.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <SyncBanner />
      {filter === 'exams' && <DestinationRows ids={['exams']} />}
      {!tasks && <SkeletonRows />}
      {tasks && isEmpty && (
        <EmptyState icon={icon} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />
      )}
    </>
  );

  return (
    <GestureHandlerRootView>
      <SectionListScreen
        header={header}
        contentKey={filter}
        aside={hasTwoColumns && <DueDatePane />}
        floatingAction={{
          icon: 'add',
          label: t(filter === 'exams' ? 'exams.add' : 'tasks.add'),
          onPress: addEntry,
        }}
        sections={groups.map(({ id, entries }) => ({
          title: t(`tasks.groups.${id}`),
          color: id === 'overdue' ? 'red' : 'main',
          items: entries,
        }))}
        renderItem={(entry, hasPainted) => (
          <AgendaRow
            entry={entry}
            schedule={schedule}
            now={now}
            isSwipeable={hasPainted}
            onMove={hasTwoColumns ? setMovingTask : undefined}
          />
        )}
      />
      {movingTask && <MoveTaskSheet task={movingTask} onClose={() => setMovingTask(null)} />}
    </GestureHandlerRootView>
  );
}
