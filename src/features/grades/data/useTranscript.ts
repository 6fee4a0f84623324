import memoizeOne from 'memoize-one';
import { useCachedQuery, type QueryResult } from '@/shared/api/useCachedQuery';
import { useRecord } from '@/shared/storage/useRecord';
import { buildTranscript, type Transcript } from '../model/transcript';
import { gradesQuery } from './gradesQuery';
import { useCachedCatalogEntries, useCatalogEntries, type Catalog } from './useCatalogEntries';

const CATALOG_CACHE_NAME = 'transcript';
/** Shared by all screens. */
const getTranscript = memoizeOne(buildTranscript);

export interface TranscriptResult extends QueryResult<Transcript> {
  /** English names and general-education fields arrive after the marks. */
  catalogStatus: Catalog['status'];
}

export function useTranscript(): TranscriptResult {
  const result = useCachedQuery(gradesQuery);
  const history = result.data;
  const courses = (history?.terms ?? []).flatMap(term =>
    term.courses.map(({ name }) => ({ termId: term.termId, name })),
  );
  const { entries, status } = useCatalogEntries(CATALOG_CACHE_NAME, courses);
  const transcript = history && getTranscript(history, entries);
  return { ...result, data: transcript, catalogStatus: status };
}

/** Sends no request. Null until the grades have been fetched once. */
export function useCachedTranscript(): Transcript | null {
  const history = useRecord(gradesQuery.record);
  const entries = useCachedCatalogEntries(CATALOG_CACHE_NAME);
  return history && getTranscript(history, entries);
}
