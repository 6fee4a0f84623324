import { getErrorCode } from '@nextbell/contract';
import type { Unit } from '@nextbell/contract/classes';
import type { CatalogPart } from '@nextbell/contract/offerings';
import { useQueries } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
import { profileQuery } from '@/features/schedule';
import { getQueryClient, getQueryOptions, refreshQuery } from '@/shared/api/queryClient';
import { useCachedQuery, type QueryResult } from '@/shared/api/useCachedQuery';
import { useIsFocusedDeferred } from '@/shared/navigation/useIsFocusedDeferred';
import { memoizeShallow } from '@/shared/runtime/memoizeShallow';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useHasPainted } from '@/shared/runtime/useHasPainted';
import { useRecord, useRecords, useRecordSelector } from '@/shared/storage/useRecord';
import { buildCatalog, type Catalog } from '../model/catalog';
import { isDepartmentSource, listCatalogSources } from '../model/catalogSources';
import { getCatalogPartQuery, getCatalogUnitsQuery } from './catalogQueries';

export interface CatalogState {
  /** Holds the parts that have arrived so far. */
  catalog: Catalog;
  /** The parts that list the student's own department. */
  departmentParts: CatalogPart[];
  /** The combined state of all parts. `fetchedAt` is the oldest part's. */
  catalogResult: QueryResult<Catalog>;
}

/** Shared by the planning screens. */
const getCatalog = memoizeShallow(buildCatalog);

/** The queries that together load a term's catalog. */
const getPartPlan = memoizeOne((termId: string, units: Unit[] | null, department: string) => {
  const sources = units ? listCatalogSources(units, department) : [];
  const queries = sources.map(source => getCatalogPartQuery(termId, source));
  return {
    queries,
    partRecords: queries.map(query => query.record),
    departmentPartIndexes: sources.flatMap((source, index) =>
      isDepartmentSource(source, units ?? [], department) ? index : [],
    ),
  };
});

/** With `isEnabled` false, only the stored parts are read. */
export function useCatalog(termId: string, { isEnabled = true } = {}): CatalogState {
  const runtime = useRuntime();
  const isFocused = useIsFocusedDeferred();
  const hasPainted = useHasPainted();
  const unitsResult = useCachedQuery(getCatalogUnitsQuery(termId), { isEnabled });
  const units = unitsResult.data;
  const department = useRecord(profileQuery.record)?.department ?? '';
  const { queries, partRecords, departmentPartIndexes } = getPartPlan(termId, units, department);
  const parts = useRecords<(CatalogPart | null)[]>(partRecords);
  const catalog = useMemo(() => getCatalog(parts), [parts]);
  const departmentParts = useMemo(
    () => departmentPartIndexes.flatMap(index => parts[index] ?? []),
    [parts, departmentPartIndexes],
  );
  const isStorageRead = useRecordSelector(records => records.areAllLoaded(partRecords));
  const oldestSavedAt = useRecordSelector(records =>
    Math.min(...queries.map(query => records.getEntry(query.record)?.savedAt ?? Infinity)),
  );
  const partStates = useQueries(
    {
      // Observing dozens of parts would delay the first frame, in which none is enabled yet.
      queries: (hasPainted ? queries : []).map(query => ({
        ...getQueryOptions(runtime, query),
        enabled: isEnabled && isFocused && isStorageRead,
      })),
    },
    getQueryClient(runtime),
  );
  const errorCodes = partStates.map(({ error }) => error && getErrorCode(error));

  async function acceptEmptyResult(): Promise<void> {
    if (unitsResult.errorCode === 'empty-result') return unitsResult.acceptEmptyResult();
    const emptyQueries = queries.filter((_query, index) => errorCodes[index] === 'empty-result');
    await Promise.all(
      emptyQueries.map(query =>
        refreshQuery(runtime, { ...query, staleTimeMs: 0, isEmpty: () => false }),
      ),
    );
  }

  const hasData = catalog.offerings.length > 0 || catalog.isComplete;
  return {
    catalog,
    departmentParts,
    catalogResult: {
      data: hasData ? catalog : null,
      fetchedAt: hasData ? oldestSavedAt : null,
      errorCode: isStorageRead ? (unitsResult.errorCode ?? errorCodes.find(Boolean) ?? null) : null,
      isFetching: unitsResult.isFetching || partStates.some(state => state.isFetching),
      acceptEmptyResult,
    },
  };
}
