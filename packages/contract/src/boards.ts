import * as z from 'zod/mini';
import { webUrlSchema } from './article';
import type { Call } from './call';
import { campusIdSchema } from './campus/types';
import { roomSchema, weekdaySchema } from './course';
import { instantSchema, intervalSchema, schoolDateSchema } from './schoolTime';
import { localizedTextSchema } from './text';

export const boardTopicSchema = z.enum([
  'news',
  'department',
  'exchange',
  'events',
  'jobs',
  'lostFound',
  'clubs',
  'faculty',
]);
export type BoardTopic = z.infer<typeof boardTopicSchema>;

export const boardStatusSchema = z.object({
  id: z.string(),
  name: localizedTextSchema,
  url: z.string(),
  topic: boardTopicSchema,
  hasFailed: z.boolean(),
  skippedRowCount: z.int(),
});
export type BoardStatus = z.infer<typeof boardStatusSchema>;

/** One entry of a web board. */
const postSchema = z.object({
  /** The same on every board that an article is cross-posted to. */
  id: z.string(),
  boardId: z.string(),
  source: localizedTextSchema,
  title: z.string(),
  url: webUrlSchema,
  publishedDate: z.nullable(schoolDateSchema),
  /** False for a link to a file or another site, which `getArticleCall` cannot read. */
  isArticle: z.boolean(),
  /** True if the article could not be downloaded, so that only the title was parsed. */
  isPartial: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

/** The fields that a topic adds to `Post`. Each is null or empty unless the article states it. */
export type PostDetails<Item extends Post> = Omit<Item, keyof Post>;

const optionalTextSchema = z.nullable(z.string());

export const EVENT_CATEGORIES = ['talk', 'workshop', 'career', 'arts', 'sports', 'other'] as const;

const campusEventSchema = z.extend(postSchema, {
  category: z.enum(EVENT_CATEGORIES),
  organizer: optionalTextSchema,
  /** In start order. A session with no stated end runs until midnight. */
  sessions: z.array(intervalSchema),
  venue: optionalTextSchema,
  room: z.nullable(roomSchema),
  campusId: z.nullable(campusIdSchema),
  capacity: z.nullable(z.int()),
  seatsLeft: z.nullable(z.int()),
  signUpDeadline: z.nullable(instantSchema),
  signUpUrl: z.nullable(webUrlSchema),
});
export type CampusEvent = z.infer<typeof campusEventSchema>;

export const JOB_KINDS = ['partTime', 'internship', 'fullTime'] as const;

/** Minutes since midnight. `endMinute` exceeds 1440 if the shift ends on the next day. */
const shiftSchema = z.object({ weekday: weekdaySchema, startMinute: z.int(), endMinute: z.int() });
export type Shift = z.infer<typeof shiftSchema>;

const jobSchema = z.extend(postSchema, {
  kind: z.nullable(z.enum(JOB_KINDS)),
  employer: optionalTextSchema,
  pay: optionalTextSchema,
  shifts: z.array(shiftSchema),
  hasFlexibleHours: z.boolean(),
  deadline: z.nullable(instantSchema),
});
export type Job = z.infer<typeof jobSchema>;

const lostItemSchema = z.extend(postSchema, {
  category: z.enum([
    'card',
    'wallet',
    'keys',
    'electronics',
    'umbrella',
    'bottle',
    'clothing',
    'other',
  ]),
  description: optionalTextSchema,
  foundDate: z.nullable(schoolDateSchema),
  foundLocation: optionalTextSchema,
  claimLocation: optionalTextSchema,
});
export type LostItem = z.infer<typeof lostItemSchema>;

const clubSchema = z.extend(postSchema, {
  category: z.enum(['music', 'sports', 'arts', 'service', 'academic', 'other']),
  introduction: optionalTextSchema,
  meetingTime: optionalTextSchema,
  campusIds: z.array(campusIdSchema),
});
export type Club = z.infer<typeof clubSchema>;

const facultyMemberSchema = z.extend(postSchema, {
  name: z.string(),
  rank: optionalTextSchema,
  office: optionalTextSchema,
  room: z.nullable(roomSchema),
  officeHours: optionalTextSchema,
  phoneNumber: optionalTextSchema,
  extension: optionalTextSchema,
  email: optionalTextSchema,
  expertise: optionalTextSchema,
  advisedClassNames: z.array(z.string()),
});
export type FacultyMember = z.infer<typeof facultyMemberSchema>;

/** The first page of each board of a topic. */
export interface Feed<Item extends Post> {
  boards: BoardStatus[];
  posts: Item[];
}

const feedInputSchema = z.object({ department: z.string().check(z.maxLength(200)) });
export type FeedCall<Item extends Post> = Call<z.infer<typeof feedInputSchema>, Feed<Item>> & {
  postSchema: z.ZodMiniType<Item>;
};

function defineFeedCall<Item extends Post>(
  name: string,
  itemSchema: z.ZodMiniType<Item>,
): FeedCall<Item> {
  return {
    name,
    postSchema: itemSchema,
    endpoint: 'shared',
    input: feedInputSchema,
    output: z.object({ boards: z.array(boardStatusSchema), posts: z.array(itemSchema) }),
  };
}

export const listNewsCall = defineFeedCall('listNews', postSchema);
export const listEventsCall = defineFeedCall('listEvents', campusEventSchema);
export const listJobsCall = defineFeedCall('listJobs', jobSchema);
export const listLostItemsCall = defineFeedCall('listLostItems', lostItemSchema);
export const listClubsCall = defineFeedCall('listClubs', clubSchema);
export const listFacultyCall = defineFeedCall('listFaculty', facultyMemberSchema);
