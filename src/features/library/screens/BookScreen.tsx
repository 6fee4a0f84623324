import { parseIsbn } from '@nextbell/contract/isbn';
import { bookIdSchema } from '@nextbell/contract/libraryCatalog';
import type { ReactNode } from 'react';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { BookById, BookByIsbn } from '../components/BookDetails';

export function BookScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const params = useDestinationParams();
  const bookId = bookIdSchema.safeParse(params.id).data;
  const { isbn } = parseIsbn(params.isbn ?? '');
  const searchAction = {
    label: t('library.search.title'),
    onPress: () => navigate('librarySearch'),
  };

  function renderBook(): ReactNode {
    if (bookId) return <BookById bookId={bookId} />;
    if (isbn) return <BookByIsbn isbn={isbn} notFoundAction={searchAction} />;
    return (
      <EmptyState
        icon="book-outline"
        tone="neutral"
        title={t('library.book.notFound')}
        action={searchAction}
      />
    );
  }

  return (
    <Screen title={t('library.book.title')} isRefreshable>
      <TranslationNotice />
      {renderBook()}
    </Screen>
  );
}
