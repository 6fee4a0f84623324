import { SEARCH_FIELDS, type SearchField as CatalogField } from '@nextbell/contract/libraryCatalog';
import { useState, type ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column } from '@/shared/design-system/Layout';
import { GroupedRow, ListScreen } from '@/shared/design-system/ListScreen';
import { SearchField } from '@/shared/design-system/SearchField';
import { Text } from '@/shared/design-system/Text';
import { FieldError } from '@/shared/design-system/TextField';
import { createStyles } from '@/shared/design-system/theme';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { BookByIsbn } from '../components/BookDetails';
import { BookRow } from '../components/BookRow';
import { useCatalogSearch } from '../data/useCatalogSearch';
import { formatLibraryError } from '../model/errors';
import { parseSearchInput } from '../model/searchInput';

/** Searches on submit, not on each keystroke: every search costs the library two requests. */
export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const { catalogUrl } = useRuntime().campusData.library;
  const isOpening = useIsScreenOpening();
  const linkedText = useDestinationParams().query ?? '';
  const [submittedText, setSubmittedText] = useState(linkedText);
  const [field, setField] = useState<CatalogField>('any');
  const input = parseSearchInput(submittedText);
  const search = useCatalogSearch(input.kind === 'text' ? input.text : '', field);
  const books = search.data?.books ?? [];
  const scanAction = { label: t('library.scan.title'), onPress: () => navigate('libraryScan') };

  function renderSummary(): ReactNode {
    if (input.kind === 'invalid') return null;
    if (input.kind === 'isbn') return <BookByIsbn isbn={input.isbn} />;
    if (input.text === '') {
      return (
        <EmptyState
          icon="search-outline"
          title={t('library.search.startTitle')}
          message={t('library.search.startMessage')}
          action={scanAction}
        />
      );
    }
    return (
      <QueryState result={search} sourceUrl={catalogUrl}>
        {({ totalCount }) =>
          totalCount > 0 ? (
            <Text role="status" variant="section">
              {t('library.search.resultCount', { count: totalCount })}
            </Text>
          ) : (
            <EmptyState
              icon="search-outline"
              tone="neutral"
              title={t('library.search.emptyTitle')}
              message={t('library.search.emptyMessage')}
            />
          )
        }
      </QueryState>
    );
  }

  return (
    <ListScreen
      title={t('library.search.title')}
      actions={<IconButton icon="scan-outline" {...scanAction} />}
      header={
        <>
          <Column gap={8}>
            <SearchField
              label={t('library.search.placeholder')}
              defaultValue={linkedText}
              autoFocus={linkedText === '' && !isOpening}
              onChange={text => {
                if (text === '') setSubmittedText('');
              }}
              onSubmitEditing={event => setSubmittedText(event.nativeEvent.text)}
            />
            {input.kind === 'invalid' && <FieldError message={t(input.messageKey)} />}
            <ChipGroup
              label={t('library.search.fieldLabel')}
              options={SEARCH_FIELDS.map(value => ({
                value,
                label: t(`library.search.field.${value}`),
              }))}
              value={field}
              onChange={setField}
            />
          </Column>
          {(input.kind === 'isbn' || books.length > 0) && <TranslationNotice />}
          {renderSummary()}
        </>
      }
      data={books}
      keyExtractor={book => book.id}
      renderItem={({ item: { id, title, author, publisher, year }, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === books.length - 1}>
          <BookRow bookId={id} title={title} subtitle={joinDetails(author, publisher, year)} />
        </GroupedRow>
      )}
      ListFooterComponent={
        search.loadNextPage && (
          <Column gap={12} style={styles.footer}>
            {search.errorCode && <Banner tone="red" title={formatLibraryError(search.errorCode)} />}
            <Button
              variant="secondary"
              label={t('library.showMore')}
              isBusy={search.isFetching}
              onPress={search.loadNextPage}
            />
          </Column>
        )
      }
    />
  );
}

const useStyles = createStyles(() => ({ footer: { paddingTop: 16 } }));
