import { AppError } from '@nextbell/contract';
import * as z from 'zod/mini';
import { parseJson } from '../parsing/json';
import type { LibrarySession } from './session';
import { fetchPage } from './webpacPage';

interface Operation<Result> {
  type: 'query' | 'mutation';
  name: string;
  /** Passed to the field as arguments of the same names. A number is declared as `Int`. */
  variables?: Record<string, string | number>;
  selection: string;
  schema: z.ZodMiniType<Result>;
}

export const mutationResultSchema = z.object({
  success: z.boolean(),
  message: z.nullish(z.string()),
});

export async function fetchCsrfToken(session: LibrarySession): Promise<string> {
  const { $ } = await fetchPage(session, '');
  const token =
    $('meta[name="csrf-token"]').attr('content') ??
    /"csrfToken"\s*:\s*"([^"]+)"/.exec($('#__NEXT_DATA__').text())?.[1];
  if (!token) throw new AppError('page-unrecognized', 'The booking home page has no CSRF token');
  return token;
}

function buildDocument({ type, name, variables = {}, selection }: Operation<unknown>): string {
  const entries = Object.entries(variables);
  if (entries.length === 0) return `${type} ${name} { ${name} { ${selection} } }`;
  const declarations = entries
    .map(([key, value]) => `$${key}: ${typeof value === 'number' ? 'Int' : 'String'}`)
    .join(', ');
  const fieldArguments = entries.map(([key]) => `${key}: $${key}`).join(', ');
  return `${type} ${name}(${declarations}) { ${name}(${fieldArguments}) { ${selection} } }`;
}

/**
 * The server answers a token of an expired session with HTTP 403, and the HTTP client does not
 * report statuses. The session has expired if the home page replaces its cookie.
 */
async function assertSessionAlive(session: LibrarySession): Promise<void> {
  const sessionId = session.getCookie('HYSESSION');
  await fetchCsrfToken(session);
  if (session.getCookie('HYSESSION') !== sessionId) {
    throw new AppError('library-session-expired', 'The booking system replaced the session cookie');
  }
}

export async function sendOperation<Result>(
  session: LibrarySession,
  operation: Operation<Result>,
): Promise<Result> {
  const { type, name, variables = {}, schema } = operation;
  try {
    const { body } = await session.sendRequest('api/HyLibWS/graphql', {
      body: JSON.stringify({ operationName: name, query: buildDocument(operation), variables }),
      headers: { 'Content-Type': 'application/json', 'X-CSRF-Token': session.csrfToken },
    });
    const result = parseJson(body, z.object({ data: z.record(z.string(), schema) })).data[name];
    if (result === undefined) throw new AppError('page-unrecognized', `The reply lacks ${name}`);
    return result;
  } catch (error) {
    if (type === 'query') await assertSessionAlive(session);
    throw error;
  }
}
