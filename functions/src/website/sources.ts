import { AppError, HOUR_MS, localizedTextSchema, MINUTE_MS } from '@nextbell/contract';
import * as z from 'zod/mini';
import { decodeText } from '../http/httpClient';
import { createResourceLoader } from '../http/publicResource';
import { parseHtml } from '../parsing/html';
import type { Settings } from '../settings';
import { parseArticle } from './article';
import { parseBoard } from './board';

const boardSourceSchema = z.object({ id: z.string(), name: localizedTextSchema, url: z.url() });
export type BoardSource = z.infer<typeof boardSourceSchema>;

export function listBoardSources(settings: Settings): BoardSource[] {
  try {
    return z.array(boardSourceSchema).parse(JSON.parse(settings.BOARDS || '[]'));
  } catch {
    throw new AppError(
      'not-configured',
      'BOARDS must be a JSON array of { id, name: { zh, en }, url }',
    );
  }
}

export const loadBoard = createResourceLoader(
  (body, url) => parseBoard(parseHtml(decodeText(body)), url),
  { ttlMs: 15 * MINUTE_MS },
);

export const loadArticle = createResourceLoader(
  (body, url) => parseArticle(parseHtml(decodeText(body)), url),
  { ttlMs: HOUR_MS },
);
