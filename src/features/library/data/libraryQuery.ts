import { getErrorCode } from '@nextbell/contract';
import type { LibraryCall } from '@nextbell/contract/librarySession';
import { defineQuery, type Query } from '@/shared/api/query';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { getLibraryClient } from './LibraryClient';

interface LibraryQueryOptions<Input, Output> {
  key: string;
  call: LibraryCall<Input, Output>;
  input: NoInfer<Input>;
  staleTimeMs: number;
}

/** A query that runs in the student's library session. */
export function defineLibraryQuery<Input, Output>({
  input,
  ...options
}: LibraryQueryOptions<Input, Output>): Query<Output> {
  return {
    ...defineQuery({ ...options, getInput: () => ({ sealedSession: null, input }) }),
    fetch: runtime => getLibraryClient(runtime).read(options.call, input),
  };
}

/** Fetches `query` if its cached value is older than `staleTimeMs`. Its screen reports a failure. */
export async function refreshQuietly<Output>(
  runtime: Runtime,
  query: Query<Output>,
  staleTimeMs = 0,
): Promise<void> {
  const { refreshQuery } = await import('@/shared/api/queryClient');
  await refreshQuery(runtime, { ...query, staleTimeMs }).catch(() => undefined);
}

interface ListWrite<Input, Output, List> {
  call: LibraryCall<Input, Output>;
  input: NoInfer<Input>;
  listQuery: Query<List>;
  selectList: (output: NoInfer<Output>) => NoInfer<List>;
}

/** Sends a write, and replaces the cached list with the one that the library shows afterwards. */
export async function writeAndCacheList<Input, Output, List>(
  runtime: Runtime,
  { call, input, listQuery, selectList }: ListWrite<Input, Output, List>,
): Promise<Output> {
  try {
    const output = await getLibraryClient(runtime).write(call, input);
    await runtime.records.cache(listQuery.record, selectList(output));
    return output;
  } catch (error) {
    if (getErrorCode(error) === 'result-unknown') void refreshQuietly(runtime, listQuery);
    throw error;
  }
}
