import type { ReactNode } from 'react';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Task } from '@/shared/sync';
import { moveTask } from '../data/tasks';
import { DueCalendar } from './DueCalendar';

export function MoveTaskSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <Sheet title={t('tablet.tasks.moveTitle')} onClose={onClose}>
      {closeSheet => (
        <>
          <Text color="soft">{task.title}</Text>
          <DueCalendar
            renderDay={({ date, label, content }) => (
              <Touchable
                aria-label={label}
                hasHaptics
                onPress={() => {
                  runAction(moveTask(runtime, task, date));
                  closeSheet();
                }}
              >
                {content}
              </Touchable>
            )}
          />
        </>
      )}
    </Sheet>
  );
}
