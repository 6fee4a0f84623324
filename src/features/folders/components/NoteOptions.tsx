import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useFolder } from '../data/useFolder';
import type { NoteDraft } from '../model/draft';
import { CourseChoiceSheet } from './CourseChoiceSheet';

interface NoteOptionsProps {
  draft: NoteDraft;
  onChange: (fields: Partial<NoteDraft>) => void;
}

export function NoteOptions({ draft, onChange }: NoteOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { name, tone } = useFolder(draft.courseId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="folder-outline"
          tone={tone}
          title={t('folders.course')}
          value={name}
          onPress={() => setIsSheetOpen(true)}
        />
        <SwitchRow
          icon="bookmark-outline"
          tone="orange"
          title={t('folders.editor.pin')}
          subtitle={t('folders.scopeHint')}
          isChecked={draft.pinned}
          onChange={pinned => onChange({ pinned })}
        />
      </RowGroup>
      {isSheetOpen && (
        <CourseChoiceSheet
          value={draft.courseId}
          onChange={courseId => onChange({ courseId })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
