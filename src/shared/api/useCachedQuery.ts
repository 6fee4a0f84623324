import { getErrorCode, type ErrorCode, type Instant } from '@nextbell/contract';
import { focusManager, useQuery } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useIsBesideDetail } from '../navigation/listPane';
import { useIsFocusedDeferred } from '../navigation/useIsFocusedDeferred';
import { useRuntime } from '../runtime/RuntimeContext';
import { useRecordEntry } from '../storage/useRecord';
import type { Query } from './query';
import { getQueryClient, getQueryOptions, refreshQuery } from './queryClient';
import { useIsOnline } from './useIsOnline';

export interface QueryResult<Output> {
  /** Null if nothing is cached. */
  data: Output | null;
  fetchedAt: Instant | null;
  /** Why the data may be out of date, or why there is none. */
  errorCode: ErrorCode | null;
  isFetching: boolean;
  /** Resolves an `empty-result` error by replacing the cached value. */
  acceptEmptyResult: () => Promise<void>;
}

focusManager.setEventListener(setFocused => {
  const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
  return () => subscription.remove();
});

/** Returns the cached value at once, and refreshes it while the screen is focused. */
export function useCachedQuery<Output>(
  query: Query<Output>,
  { isEnabled = true } = {},
): QueryResult<Output> {
  const runtime = useRuntime();
  const entry = useRecordEntry(query.record);
  const isFocused = useIsFocusedDeferred();
  const isBesideDetail = useIsBesideDetail();
  const isVisible = isFocused || isBesideDetail;
  const isOnline = useIsOnline();
  const { error, isFetching } = useQuery(
    {
      ...getQueryOptions(runtime, query),
      enabled: isEnabled && isVisible && entry !== undefined,
      subscribed: isVisible,
    },
    getQueryClient(runtime),
  );

  function resolveErrorCode(): ErrorCode | null {
    if (entry === undefined) return null;
    if (!isOnline) return 'offline';
    return error && getErrorCode(error);
  }

  return {
    data: entry?.value ?? null,
    fetchedAt: entry?.savedAt ?? null,
    errorCode: resolveErrorCode(),
    isFetching,
    acceptEmptyResult: () =>
      refreshQuery(runtime, { ...query, staleTimeMs: 0, isEmpty: () => false }),
  };
}
