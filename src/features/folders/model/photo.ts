import { instantSchema, toSchoolDate, type Term } from '@nextbell/contract';
import * as z from 'zod/mini';
import { sortBy } from '@/shared/collections';
import { getWeekNumber } from '@/shared/schedule/calendar';

export const photoSchema = z.object({
  /** The `MediaStore` id of the full-size file. */
  id: z.string(),
  thumbnailId: z.string(),
  courseId: z.string(),
  takenAt: instantSchema,
  width: z.number().check(z.positive()),
  height: z.number().check(z.positive()),
  /** The id of the library photo that it was imported from, if any. */
  libraryId: z.nullable(z.string()),
  /** A deleted photo keeps its files until it is purged, so that the deletion can be undone. */
  deletedAt: z.nullable(instantSchema),
});
export type Photo = z.infer<typeof photoSchema>;

export interface PhotoWeek {
  /** Null outside the term. */
  week: number | null;
  photos: Photo[];
}

/** Newest first, without deleted photos. */
export function listPhotos(photoById: ReadonlyMap<string, Photo>): Photo[] {
  const photos = [...photoById.values()].filter(({ deletedAt }) => deletedAt === null);
  return sortBy(photos, ({ takenAt }) => -takenAt);
}

/** Keeps the order of `photos`. */
export function groupPhotosByWeek(photos: readonly Photo[], term: Term | null): PhotoWeek[] {
  const weeks = photos.map(({ takenAt }) => getWeekNumber(term, toSchoolDate(takenAt)));
  return [...new Set(weeks)].map(week => ({
    week,
    photos: photos.filter((_, index) => weeks[index] === week),
  }));
}
