import * as z from 'zod/mini';
import { defineCall } from './call';
import { termIdSchema, timetableSchema } from './course';
import { profileSchema } from './student';

export const MAX_PASSWORD_LENGTH = 256;

function normalizeStudentId(studentId: string): string {
  // \p{Cf} matches the zero-width characters that pasted text often contains.
  return studentId
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .toUpperCase();
}

// Issue messages are keys of the `validation` translations, so the form and the server share rules.
const studentIdSchema = z
  .string()
  .check(
    z.overwrite(normalizeStudentId),
    z.minLength(1, 'required'),
    z.regex(/^[A-Z0-9]{1,32}$/, 'studentIdFormat'),
  );

/** Never trimmed or normalized: the school compares the exact characters. */
export const optionalPasswordSchema = z.string().check(z.maxLength(MAX_PASSWORD_LENGTH, 'tooLong'));

export const credentialsSchema = z.object({
  studentId: studentIdSchema,
  password: optionalPasswordSchema.check(z.minLength(1, 'required')),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const sessionGrantSchema = z.object({
  uid: z.string(),
  customToken: z.string(),
  sealedSession: z.string(),
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

export const signInCall = defineCall({
  name: 'signIn',
  endpoint: 'auth',
  input: z.object({ credentials: credentialsSchema, termId: termIdSchema }),
  output: z.extend(sessionGrantSchema, {
    // Null when that page could not be loaded; the sign-in still succeeds.
    profile: z.nullable(profileSchema),
    timetable: z.nullable(timetableSchema),
  }),
});

export const renewSessionCall = defineCall({
  name: 'renewSession',
  endpoint: 'auth',
  input: z.object({ credentials: credentialsSchema }),
  output: sessionGrantSchema,
});
