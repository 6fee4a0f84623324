import { AppError } from '@nextbell/contract';
import { QueryClient, replaceEqualDeep, type QueryObserverOptions } from '@tanstack/react-query';
import type { Runtime } from '../runtime/createRuntime';
import { memoizeByKey } from '../runtime/memoizeByKey';
import { accountRecord, getActiveAccount } from './account';
import type { Query } from './query';

// TanStack Query decides when to fetch and tracks errors. The data itself lives in the record
// store, which lets the first screen render before this module is evaluated.
export const getQueryClient = memoizeByKey(({ records }: Runtime) => {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true, gcTime: Infinity },
      mutations: { retry: false, networkMode: 'always' },
    },
  });
  records.subscribeTo(accountRecord, () => {
    if (!getActiveAccount(records)) queryClient.clear();
  });
  return queryClient;
});

function isFresh<Output>({ records, device }: Runtime, query: Query<Output>): boolean {
  const ageMs = device.clock.getNow() - (records.getEntry(query.record)?.savedAt ?? -Infinity);
  // A negative age means that the clock was set back.
  return ageMs >= 0 && ageMs < query.staleTimeMs;
}

export async function cacheResponse<Output>(
  runtime: Runtime,
  query: Query<Output>,
  response: Output,
): Promise<null> {
  const cached = await runtime.records.load(query.record);
  if (cached !== null && query.isEmpty?.(response) && !query.isEmpty(cached)) {
    throw new AppError('empty-result', `${query.record.key} returned no rows`);
  }
  const value = cached !== null && query.merge ? query.merge(response, cached) : response;
  // Keeps the identity of unchanged parts, so that memoized results stay valid.
  await runtime.records.cache(query.record, replaceEqualDeep(cached, value));
  return null;
}

export function getQueryOptions<Output>(
  runtime: Runtime,
  query: Query<Output>,
): QueryObserverOptions<null> {
  return {
    queryKey: [query.record.key],
    queryFn: async () => cacheResponse(runtime, query, await query.fetch(runtime)),
    initialData: null,
    staleTime: () => (isFresh(runtime, query) ? Infinity : 0),
    refetchInterval: query.pollIntervalMs,
    meta: { isStatic: query.isStatic },
  };
}

/** Fetches `query` unless its cached value is fresh. Pass `{ ...query, staleTimeMs: 0 }` to force. */
export async function refreshQuery<Output>(runtime: Runtime, query: Query<Output>): Promise<void> {
  await runtime.records.load(query.record);
  await getQueryClient(runtime).query(getQueryOptions(runtime, query));
}

/** Refetches the queries of the focused screen. */
export function refreshActiveQueries(runtime: Runtime): Promise<void> {
  return getQueryClient(runtime).refetchQueries(
    { type: 'active', predicate: ({ meta, state }) => !meta?.isStatic || state.status === 'error' },
    { cancelRefetch: false },
  );
}
