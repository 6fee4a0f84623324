import { useState, type ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { FIRST_FRAME_ROW_COUNT, StagedRow } from '@/shared/runtime/StagedRow';
import { useHasPainted } from '@/shared/runtime/useHasPainted';
import { useToday } from '@/shared/runtime/useNow';
import type { Note } from '@/shared/sync';
import { NoteRow } from './NoteRow';

const DEFAULT_ROW_COUNT = 8;
const PAGE_SIZE = 30;

interface NoteListProps {
  notes: readonly Note[];
  query?: string;
  showsCourse?: boolean;
  initialRowCount?: number;
}

/** Paginated rather than virtualized, because it is one section of a scrolling page. */
export function NoteList({
  notes,
  initialRowCount = DEFAULT_ROW_COUNT,
  ...rowProps
}: NoteListProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(initialRowCount);
  const hasPainted = useHasPainted();

  return (
    <RowGroup>
      {notes.slice(0, hasPainted ? visibleCount : FIRST_FRAME_ROW_COUNT).map((note, index) => (
        <StagedRow key={index} index={index}>
          <NoteRow note={note} today={today} {...rowProps} />
        </StagedRow>
      ))}
      {hasPainted && notes.length > visibleCount && (
        <Button
          variant="link"
          label={t('folders.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
