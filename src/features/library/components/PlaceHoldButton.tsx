import { findActiveHold } from '@nextbell/contract/libraryAccount';
import type { Book, BookCopy } from '@nextbell/contract/libraryCatalog';
import type { Refusal } from '@nextbell/contract/librarySession';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Text } from '@/shared/design-system/Text';
import { CheckRow } from '@/shared/design-system/ToggleRows';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { placeHold } from '../data/accountActions';
import { libraryAccountQuery } from '../data/accountQueries';
import { HOLDS_LINK } from '../model/datedItems';
import { describeCopy } from '../model/format';
import { LibraryWriteSheet } from './LibraryWriteSheet';

/** Shows the student's existing hold instead of the button, if there is one. */
export function PlaceHoldButton({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigate = useNavigate();
  const holds = useRecord(libraryAccountQuery.record)?.holds ?? [];
  const [selectedCopy, setSelectedCopy] = useState<BookCopy>();
  const displayTitle = useTranslatedText(book.title);
  const hold = findActiveHold(holds, { bookId: book.id, title: book.title });
  const copies = book.copies.filter(copy => copy.canHold);

  async function placeHoldOnCopy({ barcode }: BookCopy): Promise<Refusal> {
    await runtime.device.notifier.requestPermission();
    return placeHold(runtime, book, barcode);
  }

  return (
    <>
      {hold && (
        <Banner
          icon="bookmark-outline"
          tone="green"
          title={t(hold.state === 'ready' ? 'library.items.holdReady' : 'library.holds.yours')}
          action={{
            label: t('library.holds.seeHolds'),
            onPress: () => navigate(HOLDS_LINK.id, HOLDS_LINK.params),
          }}
        />
      )}
      {!hold && copies.length > 0 && (
        <Button
          variant={book.copies.some(copy => copy.status === 'onShelf') ? 'secondary' : 'primary'}
          icon="bookmark-outline"
          label={t('library.holds.place')}
          onPress={() => setSelectedCopy(copies[0])}
        />
      )}
      {selectedCopy && (
        <LibraryWriteSheet
          title={displayTitle}
          confirmLabel={t('library.holds.confirm')}
          successMessage={t('library.holds.placed')}
          write={() => placeHoldOnCopy(selectedCopy)}
          onClose={() => setSelectedCopy(undefined)}
        >
          <Text color="soft">{t('library.holds.placeMessage')}</Text>
          <RowGroup role="radiogroup" aria-label={t('library.book.copies')}>
            {copies.map((copy, index) => (
              <CheckRow
                key={index}
                role="radio"
                title={joinDetails(copy.location, copy.callNumber)}
                subtitle={describeCopy(copy).label}
                isChecked={copy.barcode === selectedCopy.barcode}
                onChange={() => setSelectedCopy(copy)}
              />
            ))}
          </RowGroup>
        </LibraryWriteSheet>
      )}
    </>
  );
}
