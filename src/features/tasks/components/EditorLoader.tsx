import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';

interface EditorLoaderProps<Item> {
  title: string;
  /** Undefined until they are loaded. */
  items: readonly Item[] | undefined;
  /** Undefined creates an item, and `children` then receives null. */
  id: string | undefined;
  children: (item: Item | null) => ReactNode;
}

/** Finds the item to edit once, so that a change from another device cannot discard typed input. */
export function EditorLoader<Item extends { id: string }>({
  title,
  items,
  id,
  children,
}: EditorLoaderProps<Item>): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const currentItem = items?.find(item => item.id === id);
  const [initialItem, setInitialItem] = useState(currentItem);
  if (currentItem && !initialItem) setInitialItem(currentItem);

  if (id === undefined || initialItem) return children(initialItem ?? null);
  return (
    <Screen title={title}>
      {items ? (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('tasks.editor.missingTitle')}
          message={t('tasks.editor.missingMessage')}
          action={{ label: t('tasks.editor.openTasks'), onPress: () => navigate('tasks') }}
        />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
