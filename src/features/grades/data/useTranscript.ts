import { useMemo } from 'react';
import { useCachedQuery, type QueryResult } from '@/shared/api/useCachedQuery';
import { buildTranscript, type Transcript } from '../model/transcript';
import { gradesQuery } from './gradesQuery';
import { useCatalogEntries, type Catalog } from './useCatalogEntries';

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
  const { entries, status } = useCatalogEntries('transcript', courses);
  const transcript = useMemo(
    () => history && buildTranscript(history, entries),
    [history, entries],
  );
  return { ...result, data: transcript, catalogStatus: status };
}
