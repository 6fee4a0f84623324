import { AppError } from '@nextbell/contract';
import type * as z from 'zod/mini';
import { decodeText } from '../http/httpClient';

/** Error messages never quote the body, because some feeds echo the caller's API key. */
export function parseJson<Value>(body: Uint8Array, schema: z.ZodMiniType<Value>): Value {
  let json: unknown;
  try {
    json = JSON.parse(decodeText(body));
  } catch {
    throw new AppError('page-unrecognized', 'The response is not valid JSON');
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.join('.') || 'the top level';
  throw new AppError('page-unrecognized', `The JSON has an unexpected shape at ${path}`);
}

/** Drops invalid rows, but throws if there are rows and none is valid. */
export function parseRows<Row>(rows: unknown[], schema: z.ZodMiniType<Row>): Row[] {
  const validRows = rows.flatMap(row => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
  if (validRows.length === 0 && rows.length > 0) {
    const fields = schema.safeParse(rows[0]).error?.issues.map(issue => issue.path.join('.')) ?? [];
    throw new AppError('page-unrecognized', `No row is valid; check fields ${fields.join(', ')}`);
  }
  return validRows;
}
