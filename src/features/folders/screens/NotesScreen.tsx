import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SyncBanner } from '@/features/sync';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { IconButton } from '@/shared/design-system/IconButton';
import { Screen } from '@/shared/design-system/Screen';
import { SearchField } from '@/shared/design-system/SearchField';
import { Section } from '@/shared/design-system/Section';
import { SECTION_GAP } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useBackgroundBatches } from '@/shared/runtime/useBackgroundBatches';
import type { Note } from '@/shared/sync';
import { FolderOverview } from '../components/FolderOverview';
import { NoteList } from '../components/NoteList';
import { useNotes } from '../data/notes';
import { noteSearcher } from '../model/noteSearch';

function SearchResults({ notes, query }: { notes: readonly Note[]; query: string }): ReactNode {
  const { t } = useTranslation();
  const matches = noteSearcher.search(notes, query);
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('folders.noMatchTitle')}
        message={t('folders.noMatchMessage')}
      />
    );
  }
  return (
    <Section
      title={t('folders.results')}
      detail={t('folders.noteCount', { count: matches.length })}
    >
      <NoteList notes={matches} query={query} showsCourse />
    </Section>
  );
}

export function NotesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const notes = useNotes();
  const [query, setQuery] = useState('');
  useBackgroundBatches(notes, noteSearcher.indexItem);
  const isSearching = notes !== undefined && query.trim() !== '';
  // The first keystroke only hides the overview, because unmounting it would delay the results.
  const wasSearching = useDeferredValue(isSearching);

  return (
    <Screen
      title={t('folders.title')}
      actions={
        <IconButton
          icon="images-outline"
          label={t('folders.import.title')}
          onPress={() => navigate('photoImport')}
        />
      }
    >
      <SearchField label={t('folders.search')} onChange={setQuery} />
      <SyncBanner />
      {isSearching && <SearchResults notes={notes} query={query} />}
      {!(isSearching && wasSearching) && (
        <View style={isSearching ? { display: 'none' } : { gap: SECTION_GAP }}>
          <FolderOverview />
        </View>
      )}
    </Screen>
  );
}
