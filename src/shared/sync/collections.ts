import { courseSchema, instantSchema } from '@nextbell/contract';
import * as z from 'zod/mini';
import { defineCollection, MAX_ID_LENGTH, type SyncedCollection } from './collection';

/** firestore.rules enforces the same fields and limits. */
export const SYNC_LIMITS = {
  titleLength: 200,
  roomLength: 100,
  reminderCount: 5,
  noteLength: 50_000,
  checklistItemCount: 200,
  checklistTextLength: 500,
  snapshotLength: 50_000,
  cardCount: 200,
  kindLength: 40,
};

function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.maxLength(maxLength, 'tooLong'));
}

const idSchema = createTextSchema(MAX_ID_LENGTH).check(z.minLength(1));
const idListSchema = z.array(idSchema).check(z.maxLength(SYNC_LIMITS.cardCount));
const kindSchema = createTextSchema(SYNC_LIMITS.kindLength);
const snapshotSchema = createTextSchema(SYNC_LIMITS.snapshotLength);
const titleSchema = z
  .string()
  .check(z.trim(), z.minLength(1, 'required'), z.maxLength(SYNC_LIMITS.titleLength, 'tooLong'));

export const taskSchema = z.object({
  id: idSchema,
  courseId: z.optional(idSchema),
  title: titleSchema,
  due: instantSchema,
  reminders: z.array(instantSchema).check(z.maxLength(SYNC_LIMITS.reminderCount)),
  state: z.enum(['open', 'done']),
  source: z.enum(['user', 'syllabus']),
});
export type Task = z.infer<typeof taskSchema>;
export const taskCollection = defineCollection({ name: 'tasks', itemSchema: taskSchema });

export const examDetailsSchema = z.object({
  /** Empty keeps an automatic exam's translated name. */
  title: createTextSchema(SYNC_LIMITS.titleLength),
  start: instantSchema,
  end: instantSchema,
  room: createTextSchema(SYNC_LIMITS.roomLength),
});

/** Automatic exams are derived. Only the student's additions, edits and removals are stored. */
const storedExamSchema = z.object({
  id: idSchema,
  courseId: z.optional(idSchema),
  source: z.enum(['auto', 'user']),
  editedByUser: z.boolean(),
  isRemoved: z.boolean(),
  /** Null for an automatic exam that was only removed. */
  details: z.nullable(examDetailsSchema),
});
export type StoredExam = z.infer<typeof storedExamSchema>;
export const examCollection = defineCollection({ name: 'exams', itemSchema: storedExamSchema });

const checklistItemSchema = z.object({
  text: createTextSchema(SYNC_LIMITS.checklistTextLength),
  done: z.boolean(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const noteSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  body: createTextSchema(SYNC_LIMITS.noteLength),
  checklist: z.array(checklistItemSchema).check(z.maxLength(SYNC_LIMITS.checklistItemCount)),
  pinned: z.boolean(),
  /** When the student last changed the note, for display and sorting. */
  editedAt: instantSchema,
  /** Set on the copy that keeps text which lost to an edit on another device. */
  isConflictCopy: z.optional(z.boolean()),
});
export type Note = z.infer<typeof noteSchema>;

function containsTextOf(note: Note, other: Note): boolean {
  const texts = new Set(note.checklist.map(({ text }) => text));
  return note.body.includes(other.body) && other.checklist.every(({ text }) => texts.has(text));
}

export const noteCollection = defineCollection<Note>({
  name: 'notes',
  itemSchema: noteSchema,
  createConflictCopy: (loser, winner) =>
    containsTextOf(winner, loser) ? null : { ...loser, pinned: false, isConflictCopy: true },
});

/** An ordered list on Today. Plain strings stay valid when a release adds or removes a card. */
const cardListSchema = z.object({ id: idSchema, order: idListSchema, hiddenIds: idListSchema });
export type CardList = z.infer<typeof cardListSchema>;
export const cardCollection = defineCollection({ name: 'cards', itemSchema: cardListSchema });

const favouriteSchema = z.object({
  id: idSchema,
  kind: kindSchema,
  itemId: idSchema,
  savedAt: instantSchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;
export const favouriteCollection = defineCollection({
  name: 'favourites',
  itemSchema: favouriteSchema,
});

/** `snapshot` is JSON, in the format that the `SavedKind` declares. */
const storedSavedItemSchema = z.extend(favouriteSchema, { snapshot: snapshotSchema });
export type StoredSavedItem = z.infer<typeof storedSavedItemSchema>;
export const savedItemCollection = defineCollection({
  name: 'savedItems',
  itemSchema: storedSavedItemSchema,
});

const trialCourseSchema = z.object({
  /** The course's id, so that two devices cannot add one course twice. */
  id: idSchema,
  course: courseSchema,
  addedAt: instantSchema,
  /** JSON of the offering's fields that `course` lacks. */
  snapshot: z.optional(snapshotSchema),
});
export type TrialCourse = z.infer<typeof trialCourseSchema>;
export const trialCourseCollection = defineCollection({
  name: 'trialCourses',
  itemSchema: trialCourseSchema,
});

export const SYNCED_COLLECTIONS: SyncedCollection[] = [
  taskCollection,
  examCollection,
  noteCollection,
  cardCollection,
  favouriteCollection,
  savedItemCollection,
  trialCourseCollection,
];
