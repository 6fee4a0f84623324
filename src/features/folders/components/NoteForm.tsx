import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Badge } from '@/shared/design-system/Badge';
import { Banner } from '@/shared/design-system/Banner';
import { Card } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { Screen } from '@/shared/design-system/Screen';
import { runAction, showToast } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import {
  noteCollection,
  saveSyncedItem,
  SYNC_LIMITS,
  useSyncedItem,
  type Note,
} from '@/shared/sync';
import type { EditorState } from '../data/NoteEditor';
import { useFolder } from '../data/useFolder';
import { useNoteEditor } from '../data/useNoteEditor';
import { ChecklistEditor } from './ChecklistEditor';
import { GrowingInput } from './GrowingInput';
import { LengthError } from './LengthError';
import { NoteOptions } from './NoteOptions';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

const BODY_STYLE = { minHeight: 168 };

function SaveStatus({ status }: Pick<EditorState, 'status'>): ReactNode {
  const { t } = useTranslation();
  if (status === 'saved') return <Badge tone="neutral" label={t('folders.editor.saved')} />;
  if (status === 'pending') return <Badge tone="neutral" label={t('folders.editor.saving')} />;
  return <Badge tone="red" label={t('folders.editor.notSaved')} />;
}

export function NoteForm({ initialNote }: { initialNote: Note }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const editor = useNoteEditor(initialNote);
  const { draft, status, reloadCount } = useStore(editor.store);
  const storedNote = useSyncedItem(noteCollection, initialNote.id);
  const folder = useFolder(draft.courseId);

  async function deleteNote(): Promise<void> {
    const deletedNote = await editor.deleteNote();
    navigation.goBack();
    if (!deletedNote) return;
    showToast({
      message: t('folders.editor.deleted'),
      undo: () => saveSyncedItem(runtime, noteCollection, deletedNote),
    });
  }

  const actions = (
    <>
      {(storedNote || status !== 'saved') && <SaveStatus status={status} />}
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => runAction(deleteNote())}
      />
    </>
  );
  return (
    <Screen title={folder.name} actions={actions}>
      {status === 'failed' && (
        <Banner
          tone="red"
          title={t('errors.storage-failed')}
          action={{ label: t('common.retry'), onPress: () => void editor.saveDraft() }}
        />
      )}
      {storedNote?.isConflictCopy && (
        <Banner
          icon="copy-outline"
          tone="blue"
          title={t('folders.conflictCopy')}
          message={t('folders.editor.conflictMessage')}
        />
      )}
      <Fragment key={reloadCount}>
        <Card>
          <GrowingInput
            label={t('folders.note')}
            initialText={draft.body}
            placeholder={t('folders.editor.placeholder')}
            autoFocus={!storedNote}
            onChangeText={body => editor.editDraft(() => ({ body }))}
            style={BODY_STYLE}
          />
          <LengthError text={draft.body} maxLength={SYNC_LIMITS.noteLength} />
        </Card>
        <Deferred>
          <ChecklistEditor editor={editor} items={draft.checklist} />
          <NoteOptions draft={draft} onChange={fields => editor.editDraft(() => fields)} />
        </Deferred>
      </Fragment>
      <UnsavedChangesGuard editor={editor} />
    </Screen>
  );
}
