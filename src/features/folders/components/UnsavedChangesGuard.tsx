import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ConfirmSheet } from '@/shared/design-system/ConfirmSheet';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { NoteEditor } from '../data/NoteEditor';

/** Saves before the screen closes, and asks for confirmation if the save fails. */
export function UnsavedChangesGuard({ editor }: { editor: NoteEditor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedChanges = useStore(editor.store, ({ status }) => status !== 'saved');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    if (await editor.saveDraft()) navigation.dispatch(action);
    else setBlockedAction(action);
  }

  function discardAndLeave(action: NavigationAction): Promise<void> {
    editor.discardChanges();
    navigation.dispatch(action);
    return Promise.resolve();
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void saveAndLeave(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('folders.editor.notSaved')}
      message={t('folders.editor.discardMessage')}
      confirmLabel={t('folders.editor.discard')}
      onConfirm={() => discardAndLeave(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
