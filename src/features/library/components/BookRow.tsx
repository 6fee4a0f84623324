import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/shared/design-system/ListRow';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { SelectableRow } from '@/shared/navigation/SelectableRow';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { BookCover } from './BookCover';

/** A row with a cover that opens the book's record, if `bookId` is known. */
export function BookRow({
  bookId,
  title,
  ...rowProps
}: ListRowProps & { bookId: string | null }): ReactNode {
  const navigate = useNavigate();
  const displayTitle = useTranslatedText(title);
  return (
    <SelectableRow link={{ id: 'libraryBook', params: { id: bookId ?? undefined } }}>
      <ListRow
        leading={!useIsLargeText() && <BookCover title={title} />}
        title={displayTitle}
        onPress={bookId === null ? undefined : () => navigate('libraryBook', { id: bookId })}
        {...rowProps}
      />
    </SelectableRow>
  );
}
