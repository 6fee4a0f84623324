import type { Book, BookCopy } from '@nextbell/contract/libraryCatalog';
import type { ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Badge } from '@/shared/design-system/Badge';
import type { Action } from '@/shared/design-system/Button';
import { Card, RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useTranslatedText, useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';
import { getBookQuery, getIsbnLookupQuery } from '../data/catalogQueries';
import { describeAvailability, describeCopy } from '../model/format';
import { BookCover } from './BookCover';
import { PlaceHoldButton } from './PlaceHoldButton';
import { SkippedRowsBanner } from './SkippedRowsBanner';

/** The original stays below its translation, because it is the one printed on the spine. */
function BookTitle({ title }: { title: string }): ReactNode {
  const displayTitle = useTranslatedText(title);
  return (
    <>
      <Text role="heading" variant="headline" selectable>
        {displayTitle}
      </Text>
      {displayTitle !== title && (
        <Text variant="strong" selectable>
          {title}
        </Text>
      )}
    </>
  );
}

/** The call number can contain Chinese, and must match the shelf label, so it is not translated. */
function CopyRow({ copy }: { copy: BookCopy }): ReactNode {
  const location = useTranslatedText(copy.location);
  return (
    <ListRow
      title={copy.callNumber || copy.barcode}
      subtitle={location}
      trailing={<Badge {...describeCopy(copy)} />}
    />
  );
}

function BookDetails({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const facts = [
    { title: t('library.book.publisher'), value: joinDetails(book.publisher, book.year) },
    { title: t('library.book.edition'), value: book.edition },
    { title: t('library.scan.isbn'), value: book.isbn },
    { title: t('library.search.field.subject'), value: joinList(book.subjects) },
  ].filter(fact => fact.value);
  const factValues = useTranslatedTexts(facts.map(fact => fact.value));

  return (
    <>
      <Card>
        <Row gap={16}>
          {!isLargeText && <BookCover title={book.title} isLarge />}
          <Column isFlexible gap={6}>
            <BookTitle title={book.title} />
            {book.author ? <Text color="soft">{book.author}</Text> : null}
            <Row>
              <Badge {...describeAvailability(book.copies)} />
            </Row>
          </Column>
        </Row>
      </Card>
      {book.copies.length > 0 && (
        <Section title={t('library.book.copies')}>
          <RowGroup>
            {book.copies.map((copy, index) => (
              <CopyRow key={index} copy={copy} />
            ))}
          </RowGroup>
          <SkippedRowsBanner count={book.skippedRowCount} />
        </Section>
      )}
      <PlaceHoldButton book={book} />
      {facts.length > 0 && (
        <Section title={t('library.book.details')}>
          <RowGroup>
            {facts.map(({ title }, index) => (
              <ListRow key={title} title={title} value={factValues[index]} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function BookById({ bookId }: { bookId: string }): ReactNode {
  const { catalogUrl } = useRuntime().campusData.library;
  return (
    <QueryState result={useCachedQuery(getBookQuery(bookId))} sourceUrl={catalogUrl}>
      {book => <BookDetails book={book} />}
    </QueryState>
  );
}

export function BookByIsbn({
  isbn,
  notFoundAction,
}: {
  isbn: string;
  notFoundAction?: Action;
}): ReactNode {
  const { t } = useTranslation();
  const { catalogUrl } = useRuntime().campusData.library;
  return (
    <QueryState result={useCachedQuery(getIsbnLookupQuery(isbn))} sourceUrl={catalogUrl}>
      {({ book }) =>
        book ? (
          <BookDetails book={book} />
        ) : (
          <EmptyState
            icon="barcode-outline"
            tone="neutral"
            title={t('library.book.notFound')}
            message={t('library.book.notFoundMessage', { isbn })}
            action={notFoundAction}
          />
        )
      }
    </QueryState>
  );
}
