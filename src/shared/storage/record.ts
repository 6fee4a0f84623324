import type { Instant } from '@nextbell/contract';
import * as z from 'zod/mini';

/** Declares one stored value. docs/data.md lists all of them. */
export interface RecordDefinition<Value> {
  key: string;
  /** A record belongs to the signed-in student unless its scope is `device`. */
  scope?: 'device';
  version: number;
  schema: z.ZodMiniType<Value>;
  initialValue: NoInfer<Value>;
  /** Set by `defineMapRecord`. */
  memberSchema?: z.ZodMiniType;
}

export interface RecordEntry<Value> {
  value: Value;
  savedAt: Instant | null;
  /** `unreadable`: the read failed. `invalid`: the stored text does not match the definition. */
  status: 'valid' | 'absent' | 'unreadable' | 'invalid';
}

/** One definition per property of `Values`. */
export type RecordsOf<Values> = { [Name in keyof Values]: RecordDefinition<Values[Name]> };

export function defineRecord<Value>(definition: RecordDefinition<Value>): RecordDefinition<Value> {
  return definition;
}

const envelopeSchema = z.object({ version: z.number(), savedAt: z.number(), value: z.unknown() });

export function encodeRecord(
  { version }: { version: number },
  { savedAt, value }: Omit<RecordEntry<unknown>, 'status'>,
): string {
  return JSON.stringify({ version, savedAt, value });
}

export function decodeRecord<Value>(
  definition: RecordDefinition<Value>,
  text: string | null,
): RecordEntry<Value> {
  const fallback = { value: definition.initialValue, savedAt: null };
  if (text === null) return { ...fallback, status: 'absent' };
  try {
    const { version, savedAt, value } = envelopeSchema.parse(JSON.parse(text));
    if (version !== definition.version) return { ...fallback, status: 'invalid' };
    return { value: definition.schema.parse(value), savedAt, status: 'valid' };
  } catch {
    return { ...fallback, status: 'invalid' };
  }
}
