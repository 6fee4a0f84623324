import { periodSchema, termIdSchema, weekdaySchema, weekParitySchema } from '@nextbell/contract';
import { str as computeCrc32 } from 'crc-32';
import * as z from 'zod/mini';

// A code is `NEXTBELL:<version>:<checksum>:<JSON>`. The JSON uses arrays, to keep the QR code coarse.
const CODE_PREFIX = 'NEXTBELL:';
const CODE_VERSION = 1;
const CODE_PATTERN = /^NEXTBELL:(\d+):(\w+):(.*)$/s;
/** A larger QR code is too dense to scan from a small phone's screen. */
const MAX_CODE_BYTES = 1200;
export const MAX_NICKNAME_LENGTH = 30;

const busySlotSchema = z
  .object({
    weekday: weekdaySchema,
    periodStart: periodSchema,
    periodEnd: periodSchema,
    weeks: weekParitySchema,
    /** Empty unless the student chose to share course names. */
    courseName: z.string(),
  })
  .check(z.refine(slot => slot.periodStart <= slot.periodEnd));

export const sharedTimetableSchema = z.object({
  /** Lets a new scan replace the same person's earlier one. It is not derivable from a student ID. */
  id: z.string(),
  nickname: z.string().check(z.maxLength(MAX_NICKNAME_LENGTH)),
  termId: termIdSchema,
  slots: z.array(busySlotSchema),
});
export type SharedTimetable = z.infer<typeof sharedTimetableSchema>;

const payloadSchema = z.tuple([
  z.string(),
  z.string(),
  z.string(),
  z.array(z.tuple([z.int(), z.int(), z.int(), z.int(), z.string()])),
]);
const WEEK_PARITIES = ['every', 'odd', 'even'] as const;

export type CodeError = 'foreign' | 'damaged' | 'oversize' | 'newerVersion';

export function computeChecksum(text: string): string {
  return (computeCrc32(text) >>> 0).toString(36);
}

export function isOversize(code: string): boolean {
  // Each escape sequence stands for one UTF-8 byte.
  return (
    code.length > MAX_CODE_BYTES || encodeURI(code).replace(/%../g, '.').length > MAX_CODE_BYTES
  );
}

export function encodeTimetable({ id, nickname, termId, slots }: SharedTimetable): string {
  const rows = slots.map(slot => [
    slot.weekday,
    slot.periodStart,
    slot.periodEnd,
    WEEK_PARITIES.indexOf(slot.weeks),
    slot.courseName,
  ]);
  const json = JSON.stringify([id, nickname, termId, rows]);
  return `${CODE_PREFIX}${CODE_VERSION}:${computeChecksum(json)}:${json}`;
}

function parsePayload(json: string): SharedTimetable {
  const [id, nickname, termId, rows] = payloadSchema.parse(JSON.parse(json));
  const slots = rows.map(([weekday, periodStart, periodEnd, parityIndex, courseName]) => ({
    weekday,
    periodStart,
    periodEnd,
    weeks: WEEK_PARITIES[parityIndex],
    courseName,
  }));
  return sharedTimetableSchema.parse({ id, nickname, termId, slots });
}

export function decodeTimetable(
  code: string,
): { timetable: SharedTimetable } | { error: CodeError } {
  if (!code.startsWith(CODE_PREFIX)) return { error: 'foreign' };
  const [, version, checksum, json = ''] = CODE_PATTERN.exec(code) ?? [];
  if (Number(version) > CODE_VERSION) return { error: 'newerVersion' };
  try {
    if (isOversize(code)) return { error: 'oversize' };
    return checksum === computeChecksum(json)
      ? { timetable: parsePayload(json) }
      : { error: 'damaged' };
  } catch {
    return { error: 'damaged' };
  }
}
