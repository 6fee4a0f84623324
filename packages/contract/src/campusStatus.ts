import * as z from 'zod/mini';
import { defineCall } from './call';
import { campusIdSchema } from './campus/types';
import { closureFeedSchema } from './closures';
import { intervalSchema, schoolDateSchema } from './schoolTime';
import { localizedTextSchema } from './text';
import { weatherSchema } from './weather';

const disruptionSchema = z.object({
  kind: z.enum(['water', 'power', 'waterAndPower', 'library']),
  /** Empty when the text has no parsable date. */
  intervals: z.array(intervalSchema),
  campusIds: z.array(campusIdSchema),
  buildings: z.array(localizedTextSchema),
});
export type Disruption = z.infer<typeof disruptionSchema>;

const noticeSchema = z.extend(disruptionSchema, {
  id: z.string(),
  boardId: z.string(),
  source: localizedTextSchema,
  title: z.string(),
  url: z.string(),
  publishedDate: z.nullable(schoolDateSchema),
});
export type Notice = z.infer<typeof noticeSchema>;

const campusStatusSchema = z.object({
  weather: weatherSchema,
  closures: closureFeedSchema,
  notices: z.array(noticeSchema),
  failedBoardIds: z.array(z.string()),
});
export type CampusStatus = z.infer<typeof campusStatusSchema>;

/** All slow-changing shared data in one call, so that Today refreshes in a single round. */
export const getCampusStatusCall = defineCall({
  name: 'getCampusStatus',
  endpoint: 'shared',
  input: z.object({}),
  output: campusStatusSchema,
});
