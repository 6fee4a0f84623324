import type { Call } from '@nextbell/contract';
import * as z from 'zod/mini';
import type { Runtime } from '../runtime/createRuntime';
import { memoizeByKey } from '../runtime/memoizeByKey';
import type { RecordDefinition } from '../storage/record';

interface QueryPolicy<Output> {
  /** A cached value older than this is refreshed when it is shown. */
  staleTimeMs: number;
  /** Refreshes at this interval while a focused screen shows the query. */
  pollIntervalMs?: number;
  /** Excludes near-constant data from pull-to-refresh. */
  isStatic?: boolean;
  /** Combines a response with the cached value. */
  merge?: (response: Output, cached: Output) => Output;
  /** An empty response replaces a non-empty cached value only if the student accepts it. */
  isEmpty?: (value: Output) => boolean;
}

/** Server data that is cached on the phone until it is replaced. */
export interface Query<Output> extends QueryPolicy<Output> {
  record: RecordDefinition<Output | null>;
  fetch: (runtime: Runtime) => Promise<Output>;
}

interface QueryOptions<Input, Output> extends QueryPolicy<NoInfer<Output>> {
  /** Unique per call and input. */
  key: string;
  call: Call<Input, Output>;
  getInput: (runtime: Runtime) => NoInfer<Input>;
}

/** Screens define queries while they render, and creating a schema is slow. */
const getNullableSchema = memoizeByKey((schema: z.ZodMiniType) => z.nullable(schema));

export function defineQueryRecord<Output>(
  key: string,
  schema: z.ZodMiniType<Output>,
): RecordDefinition<Output | null> {
  const nullableSchema = getNullableSchema(schema) as z.ZodMiniType<Output | null>;
  return { key: `query/${key}`, version: 1, schema: nullableSchema, initialValue: null };
}

export function defineQuery<Input, Output>({
  key,
  call,
  getInput,
  ...policy
}: QueryOptions<Input, Output>): Query<Output> {
  return {
    ...policy,
    record: defineQueryRecord(key, call.output),
    fetch: runtime => runtime.api.call(call, getInput(runtime)),
  };
}
