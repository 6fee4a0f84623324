import { useState, type ReactNode } from 'react';
import { Sheet } from '@/shared/design-system/Sheet';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { OwnEntryForm } from './OwnEntryForm';

interface OwnEntrySheetProps {
  termId: string;
  entryId?: string;
  onClose: () => void;
}

export function OwnEntrySheet({ termId, entryId, onClose }: OwnEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet
      title={t(entryId ? 'schedule.ownEntry.edit' : 'schedule.ownEntry.add')}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      {closeSheet => (
        <OwnEntryForm
          termId={termId}
          entryId={entryId}
          onDirtyChange={setIsDirty}
          onDone={closeSheet}
        />
      )}
    </Sheet>
  );
}
