import { useState, type ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Section } from '@/shared/design-system/Section';
import { showToast } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { createItemId, SYNC_LIMITS, type ChecklistItem } from '@/shared/sync';
import type { NoteEditor } from '../data/NoteEditor';
import { toChecklist, type DraftItem } from '../model/draft';
import { formatChecklistProgress } from '../model/note';
import { ChecklistRow } from './ChecklistRow';

interface ChecklistEditorProps {
  editor: NoteEditor;
  items: DraftItem[];
}

export function ChecklistEditor({ editor, items }: ChecklistEditorProps): ReactNode {
  const { t } = useTranslation();
  const [addedKey, setAddedKey] = useState<string | null>(null);

  function insertItem(index: number, item: DraftItem): void {
    editor.editDraft(({ checklist }) => ({
      checklist: [...checklist.slice(0, index), item, ...checklist.slice(index)],
    }));
  }

  function addItem(index: number): void {
    const maxCount = SYNC_LIMITS.checklistItemCount;
    if (items.length >= maxCount) {
      showToast({ message: t('folders.editor.tooManyItems', { maxCount }), isError: true });
      return;
    }
    const key = createItemId();
    setAddedKey(key);
    insertItem(index, { key, text: '', done: false });
  }

  function changeItem(key: string, fields: Partial<ChecklistItem>): void {
    editor.editDraft(({ checklist }) => ({
      checklist: checklist.map(item => (item.key === key ? { ...item, ...fields } : item)),
    }));
  }

  function removeItem(index: number, item: DraftItem): void {
    editor.editDraft(({ checklist }) => ({
      checklist: checklist.filter(({ key }) => key !== item.key),
    }));
    if (item.text.trim() === '') return;
    showToast({
      message: t('folders.editor.itemRemoved'),
      undo() {
        insertItem(index, { ...item, key: createItemId() });
        return editor.saveDraft();
      },
    });
  }

  return (
    <Section
      title={t('folders.editor.checklist')}
      detail={formatChecklistProgress(toChecklist(items)) ?? undefined}
    >
      <RowGroup>
        {items.map((item, index) => (
          <ChecklistRow
            key={item.key}
            item={item}
            position={index + 1}
            autoFocus={item.key === addedKey}
            onChange={fields => changeItem(item.key, fields)}
            onSubmit={() => (item.text.trim() ? addItem(index + 1) : removeItem(index, item))}
            onRemove={() => removeItem(index, item)}
          />
        ))}
        <Button
          variant="link"
          icon="add"
          label={t('folders.editor.addItem')}
          onPress={() => addItem(items.length)}
        />
      </RowGroup>
    </Section>
  );
}
